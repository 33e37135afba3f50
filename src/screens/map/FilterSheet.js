import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BARGAIN_PCT, HIGHEST_LOW_FLOOR } from '../../../domain/discount';
import {
  Body,
  Button,
  ChoiceField,
  Form,
  Row,
  Sheet,
  SwitchField,
} from '../../components';
import { useDebounced } from '../../hooks';
import { withoutSheetFilters } from './filters';
import RangeFilter from './RangeFilter';
import { useBargainCount, usePins } from './useBargains';

const DISCOUNTS_PCT = [BARGAIN_PCT, 10, 15, 20];

// Changes are a draft until the button, which says how many bargains they leave.
const FilterSheet = ({ view, filters, onApply, onClose }) => {
  const { t } = useTranslation();
  const countText = useBargainCount();
  const form = useFormik({ initialValues: filters });
  const draft = form.values;
  const counted = useDebounced(draft);
  const { data, isPlaceholderData } = usePins({ view, filters: counted });
  const isCounted = data && counted === draft && !isPlaceholderData;

  const apply = () => {
    onApply(draft);
    onClose();
  };

  const buttons = (
    <Row>
      <Button
        variant="neutral"
        title={t('map.filters.reset')}
        onPress={() => form.setValues(withoutSheetFilters(draft))}
      />
      <Button
        title={
          isCounted
            ? t('map.filters.show', {
                bargains: countText(data.total, data.more),
              })
            : t('map.filters.apply')
        }
        onPress={apply}
        style={styles.main}
      />
    </Row>
  );

  return (
    <Sheet visible title={t('map.filters.title')} onClose={onClose}>
      <Form form={form}>
        <Body footer={buttons}>
          <RangeFilter kind="price" filters={draft} onChange={form.setValues} />
          <RangeFilter kind="area" filters={draft} onChange={form.setValues} />
          <ChoiceField
            name="minDiscountPct"
            label={t('map.filters.discount')}
            options={DISCOUNTS_PCT.map(pct => ({
              value: pct > BARGAIN_PCT ? pct : undefined,
              label: t('map.filters.atLeast', { pct }),
            }))}
          />
          <SwitchField
            name="noLowFloors"
            label={t('map.filters.noLowFloors')}
            hint={t('map.filters.lowFloorsHint', { floor: HIGHEST_LOW_FLOOR })}
          />
          <SwitchField
            name="noTenant"
            label={t('map.filters.noTenant')}
            hint={t('map.filters.tenantHint')}
          />
        </Body>
      </Form>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  main: { flex: 1 },
});

export default FilterSheet;

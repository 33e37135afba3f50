import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  AreaField,
  Chip,
  ChipRow,
  ChoiceField,
  Field,
  MoneyField,
  SwitchField,
} from '../../../components';
import { RegionPicker } from '../../../components/region';
import { useFormat } from '../../../hooks';
import IfRegulated from './IfRegulated';

const HOME_COUNTS = [1, 2, 3, 4];

const MainFields = ({ purchase, cost, rates }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext();
  return (
    <>
      <MoneyField name="priceKrw" label={t('cost.fields.priceKrw')} />
      <AreaField name="areaM2" label={t('cost.fields.areaM2')} />
      <Field label={t('region.label')}>
        <RegionPicker
          optional
          placeholder={t('cost.hints.region')}
          value={values.dongCode}
          onChange={code => setFieldValue('dongCode', code)}
        />
      </Field>
      <SwitchField
        name="regulated"
        label={t('cost.fields.regulated')}
        hint={
          values.dongCode
            ? t('cost.hints.fromAddress')
            : t('cost.hints.regulated')
        }
      />
      <ChoiceField
        name="homesAfter"
        label={t('cost.fields.homesAfter')}
        hint={t('cost.hints.homesAfter')}
        options={HOME_COUNTS.map(value => ({
          value,
          label: t(`cost.homes.${value}`),
        }))}
      />
      {cost && !values.dongCode && (
        <IfRegulated purchase={purchase} cost={cost} rates={rates} />
      )}
      <Field>
        <MoneyField
          name="loanKrw"
          label={t('cost.fields.loanKrw')}
          placeholder={t('cost.hints.noLoan')}
        />
        {cost?.maxLoan > 0 && (
          <ChipRow>
            <Chip
              icon="trending-up"
              title={t('cost.useLimit', { amount: format.won(cost.maxLoan) })}
              selected={values.loanKrw === cost.maxLoan}
              onPress={() => setFieldValue('loanKrw', cost.maxLoan)}
            />
          </ChipRow>
        )}
      </Field>
      <SwitchField
        name="vat"
        label={t('cost.fields.vat')}
        hint={t('cost.hints.vat')}
      />
    </>
  );
};

export default MainFields;

import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  AreaField,
  Button,
  Card,
  ChoiceChips,
  Field,
  NumberField,
  Row,
  useFormField,
} from '../../components';
import ComplexSearch from '../../components/ComplexSearch';
import { useApiQuery, useFormat } from '../../hooks';
import { fetchKnownAreas } from '../services/listings';

const ComplexField = ({ listing }) => {
  const { t } = useTranslation();
  const { error, setValue } = useFormField('complexId');
  const [complex, setComplex] = useState(
    listing && { ...listing, name: listing.complexName },
  );
  const pick = picked => {
    setComplex(picked);
    setValue(picked?.id ?? '');
  };

  return (
    <Field label={t('agent.form.complex')} error={error}>
      {complex ? (
        <Card>
          <Row>
            <View style={styles.fill}>
              <AppText variant="cardTitle">{complex.name}</AppText>
              <AppText variant="small" color="muted">
                {`${t(`common.propertyType.${complex.type}`)} · ${complex.regionName}`}
              </AppText>
            </View>
            {!listing && (
              <Button
                compact
                variant="secondary"
                title={t('agent.form.changeComplex')}
                onPress={() => pick(null)}
              />
            )}
          </Row>
        </Card>
      ) : (
        <ComplexSearch onPick={pick} />
      )}
    </Field>
  );
};

// A shortcut only: without it, the area can still be typed.
const KnownAreas = ({ complexId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, setValue } = useFormField('areaM2');
  const { data } = useApiQuery(
    ['knownAreas', complexId],
    call => fetchKnownAreas(complexId, call),
    {
      meta: { persist: false },
    },
  );
  return (
    data?.items.length > 0 && (
      <Field hint={t('agent.form.knownAreas')}>
        <ChoiceChips
          label={t('agent.form.knownAreas')}
          options={data.items.map(({ areaM2 }) => ({
            value: areaM2,
            label: format.m2(areaM2),
          }))}
          value={value}
          onChange={setValue}
        />
      </Field>
    )
  );
};

// Which home it is. An existing `listing` keeps its complex.
const HomeFields = ({ listing }) => {
  const { t } = useTranslation();
  const { complexId } = useFormikContext().values;
  return (
    <>
      <ComplexField listing={listing} />
      <AreaField name="areaM2" label={t('agent.form.area')} />
      {Boolean(complexId) && <KnownAreas complexId={complexId} />}
      <Row gap="md" style={styles.pair}>
        <NumberField
          signed
          name="floor"
          label={t('agent.form.floor')}
          hint={t('agent.form.floorHint')}
          style={styles.fill}
        />
        <NumberField
          name="rooms"
          label={t('agent.form.rooms')}
          style={styles.fill}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pair: { alignItems: 'flex-start' },
});

export default HomeFields;

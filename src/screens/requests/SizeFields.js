import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_AREA_M2, MIN_AREA_M2 } from '../../../domain/fields';
import { AreaField, ChoiceChips, Field, Row } from '../../components';

// Buyers name a size by its supply area: 59 m² is "24평형" and 84 m² "34평형".
const SIZES = {
  any: { areaMin: MIN_AREA_M2, areaMax: MAX_AREA_M2 },
  small: { areaMin: MIN_AREA_M2, areaMax: 50 },
  twenties: { areaMin: 50, areaMax: 75 },
  thirties: { areaMin: 75, areaMax: 102 },
  large: { areaMin: 102, areaMax: MAX_AREA_M2 },
};

const SizeFields = () => {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const names = Object.keys(SIZES);
  const label = t('requests.form.size');
  return (
    <>
      <Field label={label}>
        <ChoiceChips
          label={label}
          options={names.map(value => ({
            value,
            label: t(`requests.form.sizes.${value}`),
          }))}
          value={names.find(
            name =>
              SIZES[name].areaMin === values.areaMin &&
              SIZES[name].areaMax === values.areaMax,
          )}
          onChange={name => setValues({ ...values, ...SIZES[name] })}
        />
      </Field>
      <Row gap="md" style={styles.pair}>
        {['areaMin', 'areaMax'].map(name => (
          <AreaField
            key={name}
            name={name}
            label={t(`requests.form.${name}`)}
            // The exclusive area in pyeong would contradict the chosen size.
            readBack={null}
            style={styles.half}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

export default SizeFields;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import IconButton from '../controls/IconButton';
import Field from './Field';
import { useFormField } from './useFormField';

// A small count. With `emptyLabel`, stepping under `min` leaves it unanswered.
const StepperField = ({
  name,
  label,
  hint,
  min = 0,
  max,
  emptyLabel,
  describe = String,
}) => {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const empty = !Number.isFinite(value);
  return (
    <Field hint={hint} error={error}>
      <Row>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon="remove"
          variant="floating"
          label={t('common.decrease', { label })}
          disabled={empty || (value <= min && !emptyLabel)}
          onPress={() => setValue(value > min ? value - 1 : '')}
        />
        <AppText
          aria-live="polite"
          variant="cardTitle"
          align="center"
          style={styles.count}
        >
          {empty ? emptyLabel : describe(value)}
        </AppText>
        <IconButton
          icon="add"
          variant="floating"
          label={t('common.increase', { label })}
          disabled={!empty && value >= max}
          onPress={() => setValue(empty ? min : value + 1)}
        />
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  count: { minWidth: 44 },
});

export default StepperField;

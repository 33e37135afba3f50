import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupDigits, parseWon } from '../../../domain/wonText';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks';
import Chip from '../controls/Chip';
import ChipRow from '../controls/ChipRow';
import IconButton from '../controls/IconButton';
import InputBox from './InputBox';
import { useTypedNumber } from './useTypedNumber';

const STEPS_KRW = [100_000_000, 10_000_000, 1_000_000];

const regroup = text =>
  /^[\d,]+$/.test(text) ? groupDigits(text.replace(/,/g, '')) : text;

// `steps` are the amounts that its keys add; an empty list leaves the keys out.
const MoneyField = ({ name, steps = STEPS_KRW, style, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { number, unreadable, setValue, inputProps } = useTypedNumber(name, {
    parse: parseWon,
    write: groupDigits,
    tidy: regroup,
  });
  return (
    <View style={[styles.field, style]}>
      <InputBox
        keyboardType="number-pad"
        unit={t('common.wonUnit')}
        readBack={number !== null && format.exactWon(number)}
        accessory={
          inputProps.value !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              color="muted"
              label={t('common.clear')}
              onPress={() => setValue('')}
            />
          )
        }
        {...inputProps}
        error={
          inputProps.error && unreadable
            ? t('common.unclearAmount')
            : inputProps.error
        }
        {...props}
      />
      <ChipRow>
        {steps.map(step => (
          <Chip
            key={step}
            title={`+${format.won(step)}`}
            accessibilityHint={props.label}
            onPress={() => setValue((number ?? 0) + step)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
});

export default MoneyField;

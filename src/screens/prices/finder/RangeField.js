import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseWon } from '../../../../domain/wonText';
import { Card, Row, Section, useFormField } from '../../../components';
import InputBox from '../../../components/form/InputBox';
import { parseNumber } from '../../../components/form/NumberField';
import { useTypedNumber } from '../../../components/form/useTypedNumber';
import RangeSlider from '../../../components/RangeSlider';
import { STOPS } from './conditions';

// Money is typed in 억 or in millions, and the ratio in percent.
const MONEY_ZEROS = { ko: 8, en: 6 };
const RATIO_ZEROS = -2;

// The decimal point moves in the text, since 4.35 * 1e8 is not a whole float.
const shift = (number, zeros) => Number(`${number}e${zeros}`);

const RangeEnd = ({ criterion, end, title }) => {
  const { t, i18n } = useTranslation();
  const isMoney = criterion.endsWith('Krw');
  const zeros = isMoney
    ? MONEY_ZEROS[i18n.language]
    : ({ jeonseRatio: RATIO_ZEROS }[criterion] ?? 0);
  const { inputProps } = useTypedNumber(`criteria.${criterion}.${end}`, {
    parse: typed => {
      const number = parseNumber(typed);
      return isMoney && Number.isNaN(number)
        ? parseWon(typed)
        : shift(number, zeros);
    },
    write: value => String(shift(value, -zeros)),
  });
  const label = t(`finder.ends.${end}`);
  return (
    <InputBox
      label={label}
      aria-label={`${title} ${label}`}
      placeholder={t('finder.any')}
      unit={t(`finder.units.${criterion}`)}
      keyboardType="decimal-pad"
      style={styles.end}
      {...inputProps}
    />
  );
};

const RangeField = ({ criterion, hint, children }) => {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(`criteria.${criterion}`);
  const title = t(`finder.criteria.${criterion}`);
  return (
    <Card>
      <Section title={title} caption={hint}>
        {children}
      </Section>
      <RangeSlider
        testID={`slider-${criterion}`}
        stops={STOPS[criterion]}
        range={value}
        onChange={setValue}
      />
      <Row style={styles.ends}>
        <RangeEnd criterion={criterion} end="min" title={title} />
        <RangeEnd criterion={criterion} end="max" title={title} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  ends: { alignItems: 'flex-start' },
  end: { flex: 1 },
});

export default RangeField;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pyeongToM2 } from '../../../../domain/area';
import { parseWon } from '../../../../domain/wonText';
import { Card, Row, Section, useFormField } from '../../../components';
import InputBox from '../../../components/form/InputBox';
import {
  parseNumber,
  SIGNED_KEYPAD,
} from '../../../components/form/NumberField';
import { useTypedNumber } from '../../../components/form/useTypedNumber';
import RangeSlider from '../../../components/RangeSlider';
import { useFormat } from '../../../hooks';
import { deviceFontScale } from '../../../utils/enlargedText';
import { STOPS } from './conditions';

// Money is typed in 억 or in millions, and the ratio in percent.
const MONEY_ZEROS = { ko: 8, en: 6 };
const RATIO_ZEROS = -2;

// It grows with the text, until the two ends stand one above the other.
const END_WIDTH = 110;

// The decimal point moves in the text, since 4.35 * 1e8 is not a whole float.
const shift = (number, zeros) => Number(`${number}e${zeros}`);

const RangeEnd = ({ criterion, end, title }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const isMoney = criterion.endsWith('Krw');
  const zeros = isMoney
    ? MONEY_ZEROS[i18n.language]
    : ({ jeonseRatio: RATIO_ZEROS }[criterion] ?? 0);
  const { number, inputProps } = useTypedNumber(
    `criteria.${criterion}.${end}`,
    {
      parse: typed => {
        const bare = parseNumber(typed);
        return isMoney && Number.isNaN(bare)
          ? parseWon(typed)
          : shift(bare, zeros);
      },
      write: value => String(shift(value, -zeros)),
    },
  );
  const readBack = isMoney
    ? format.exactWon
    : { areaPyeong: pyeong => format.m2(pyeongToM2(pyeong)) }[criterion];
  const label = t(`finder.ends.${end}`);
  return (
    <InputBox
      label={label}
      aria-label={`${title} ${label}`}
      placeholder={t('finder.any')}
      unit={t(`finder.units.${criterion}`)}
      hint={number !== null && readBack?.(number)}
      keyboardType={criterion === 'gapKrw' ? SIGNED_KEYPAD : 'decimal-pad'}
      style={[styles.end, { flexBasis: END_WIDTH * deviceFontScale() }]}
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
      <Row wrap style={styles.ends}>
        <RangeEnd criterion={criterion} end="min" title={title} />
        <RangeEnd criterion={criterion} end="max" title={title} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  ends: { alignItems: 'flex-start' },
  end: { flexGrow: 1, flexShrink: 1 },
});

export default RangeField;

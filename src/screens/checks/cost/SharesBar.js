import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumOfLines } from '../../../../domain/cost/purchaseCost';
import { AppText, Row } from '../../../components';
import { radius, space, useColors } from '../../../constants/theme';

const PARTS = [
  {
    name: 'taxes',
    color: 'fill',
    lines: ['acquisitionTax', 'educationTax', 'ruralTax'],
  },
  { name: 'brokerage', color: 'call', lines: ['brokerageFee', 'brokerageVat'] },
  { name: 'bond', color: 'fieldEdge', lines: ['bondCost'] },
  { name: 'registration', color: 'text', lines: ['registration'] },
];

const SharesBar = ({ cost }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const shares = PARTS.map(({ name, color, lines }) => ({
    name,
    paint: { backgroundColor: colors[color] },
    pct: (100 * sumOfLines(cost, lines)) / cost.total,
  })).filter(({ pct }) => pct > 0);
  return (
    <View accessible style={styles.chart}>
      <View style={styles.bar}>
        {shares.map(({ name, paint, pct }) => (
          <View key={name} style={[styles.part, paint, { flex: pct }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ name, paint, pct }) => (
          <Row key={name} gap="xs">
            <View style={[styles.dot, paint]} />
            <AppText variant="caption" color="soft">
              {t(`cost.shares.${name}`)} {pct < 1 ? '<1' : Math.round(pct)}%
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.sm, marginBottom: space.xs },
  bar: {
    height: 14,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  part: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});

export default SharesBar;

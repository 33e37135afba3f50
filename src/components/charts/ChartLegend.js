import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { space, useColors } from '../../constants/theme';
import { useFormat } from '../../hooks';
import { AppText, Row } from '..';
import { dotLook, incompleteLook, levelLook } from './marks';

const Entry = ({ title, children }) => (
  <Row gap="xs" style={styles.entry}>
    <Svg aria-hidden width={14} height={14}>
      {children}
    </Svg>
    <AppText variant="small" color="soft" style={styles.title}>
      {title}
    </AppText>
  </Row>
);

const ChartLegend = ({ deals, levels, incomplete }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const kinds = new Set(deals.map(({ kind = 'sale' }) => kind));
  return (
    <Row wrap gap="md" style={styles.legend}>
      {levels.map(level => (
        <Entry
          key={level.label}
          title={`${level.label} ${format.won(level.priceKrw)}`}
        >
          <Line x2={14} y1={7} y2={7} {...levelLook(colors, level)} />
        </Entry>
      ))}
      {['sale', 'jeonse']
        .filter(kind => kinds.has(kind))
        .map(kind => (
          <Entry key={kind} title={t(`common.dealType.${kind}`)}>
            <Circle cx={7} cy={7} r={4} {...dotLook(colors, { kind })} />
          </Entry>
        ))}
      {deals.some(deal => deal.direct) && (
        <Entry title={t('listing.deal.direct')}>
          <Circle cx={7} cy={7} r={4} {...dotLook(colors, { direct: true })} />
        </Entry>
      )}
      {incomplete && (
        <Entry title={t('listing.chart.incomplete')}>
          <Rect width={14} height={14} rx={3} {...incompleteLook(colors)} />
        </Entry>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: { rowGap: space.xs },
  entry: { maxWidth: '100%' },
  title: { flexShrink: 1 },
});

export default ChartLegend;

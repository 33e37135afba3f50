import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ratioText, SAFE_PCT } from '../../../../../domain/jeonse';
import { AppText, BarText } from '../../../../components';
import { radius, space, themedStyles } from '../../../../constants/theme';

// The span drawn, in percent of the limit. A ratio beyond it rests at the end.
const FROM_PCT = 50;
const LIMIT_PCT = 100;
const TO_PCT = 130;
const KNOB = 20;
const BANDS = [
  { risk: 'safe', size: { flex: SAFE_PCT - FROM_PCT } },
  { risk: 'caution', size: { flex: LIMIT_PCT - SAFE_PCT } },
  { risk: 'danger', size: { flex: TO_PCT - LIMIT_PCT } },
];

const along = pct => {
  const share = (pct - FROM_PCT) / (TO_PCT - FROM_PCT);
  return Math.min(Math.max(share, 0), 1) * 100;
};

const RatioGauge = ({ ratio }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('jeonse.result.gauge', { ratio: ratioText(ratio) })}
      style={styles.gauge}
    >
      <BarText>
        <View style={styles.row}>
          {BANDS.map(({ risk, size }) => (
            <AppText
              key={risk}
              variant="caption"
              color={risk}
              align="center"
              style={size}
            >
              {t(`jeonse.level.${risk}`)}
            </AppText>
          ))}
        </View>
        <View style={[styles.row, styles.track]}>
          {BANDS.map(({ risk, size }) => (
            <View key={risk} style={[styles.band, styles[risk], size]} />
          ))}
          <View style={[styles.knob, { left: `${along(ratio * 100)}%` }]} />
        </View>
        <View style={styles.marks}>
          {[SAFE_PCT, LIMIT_PCT].map(pct => (
            <AppText
              key={pct}
              variant="caption"
              color="soft"
              align="center"
              style={[styles.mark, { left: `${along(pct)}%` }]}
            >
              {(pct / 100).toFixed(1)}
            </AppText>
          ))}
        </View>
      </BarText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  gauge: { paddingHorizontal: KNOB / 2, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  track: { height: KNOB },
  band: { height: 8, borderRadius: radius.pill },
  safe: { backgroundColor: colors.call },
  caution: { backgroundColor: colors.cautionFill },
  danger: { backgroundColor: colors.delete },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  marks: { height: space.xl },
  mark: { position: 'absolute', width: 48, marginLeft: -24 },
}));

export default RatioGauge;

import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row } from '../../components';
import { radius, space, themedStyles } from '../../constants/theme';
import { useFormat } from '../../hooks';
import { floorText, shownAverage } from './listingText';

const DOT = 12;
const BAR = 14;

const stepsOf = ({ walk, priceKrw }) => {
  const average = shownAverage(walk.averageKrw);
  const today = average + walk.marketKrw;
  const onFloor = today + walk.floorKrw;
  return [
    { name: 'market', from: average, to: today },
    { name: 'floor', from: today, to: onFloor },
    { name: 'weighting', from: onFloor, to: priceKrw },
  ];
};

const signOf = krw => ['−', '', '+'][Math.sign(krw) + 1];

const Step = ({ label, value, variant = 'amount', color, note, children }) => {
  const styles = useStyles();
  return (
    <Row accessible testID="walk-step" style={styles.step}>
      <View style={styles.words}>
        <AppText variant="small" color="soft">
          {label}
        </AppText>
        <AppText variant={variant} color={color}>
          {value}
        </AppText>
        {Boolean(note) && (
          <AppText variant="small" color="soft">
            {note}
          </AppText>
        )}
      </View>
      <View style={styles.track}>{children}</View>
    </Row>
  );
};

// From the 12-month average to today's price, a step a row. All rows share one
// price axis, which the asking price crosses as a line.
const PriceWalk = ({ listing: { priceKrw: askingKrw, floor, estimate } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { priceKrw, lowKrw, highKrw } = estimate;
  const steps = stepsOf(estimate);
  const averageKrw = steps[0].from;
  const marks = [askingKrw, lowKrw, highKrw, ...steps.map(step => step.from)];
  const x = scaleLinear([Math.min(...marks), Math.max(...marks)], [0, 100]);
  const at = krw => ({ left: `${x(krw)}%` });
  const between = (from, to) => ({
    ...at(Math.min(from, to)),
    width: `${Math.abs(x(to) - x(from))}%`,
  });
  const arriving = krw => <View style={[styles.link, styles.upper, at(krw)]} />;
  const leaving = krw => <View style={[styles.link, styles.lower, at(krw)]} />;
  const askingLine = <View style={[styles.askingLine, at(askingKrw)]} />;

  return (
    <View>
      <Step label={t('listing.average')} value={format.won(averageKrw)}>
        {askingLine}
        {leaving(averageKrw)}
        <View style={[styles.dot, at(averageKrw)]} />
      </Step>
      {steps.map(({ name, from, to }) => (
        <Step
          key={name}
          label={t(`listing.today.steps.${name}`, {
            floor: floorText(t, floor),
          })}
          value={signOf(to - from) + format.won(Math.abs(to - from))}
        >
          {arriving(from)}
          {leaving(to)}
          <View
            style={[styles.bar, to > from && styles.up, between(from, to)]}
          />
          {askingLine}
        </Step>
      ))}
      <Step
        label={t('listing.today.price')}
        value={format.won(priceKrw)}
        variant="price"
        color="link"
        note={t('listing.today.range', {
          low: format.won(lowKrw),
          high: format.won(highKrw),
        })}
      >
        {arriving(priceKrw)}
        <View style={[styles.range, between(lowKrw, highKrw)]} />
        {askingLine}
        <View style={[styles.dot, styles.todayDot, at(priceKrw)]} />
      </Step>
      <Step
        label={t('listing.asking')}
        value={format.won(askingKrw)}
        variant="price"
      >
        <View style={[styles.askingLine, styles.upper, at(askingKrw)]} />
        <View style={[styles.dot, styles.askingDot, at(askingKrw)]} />
      </Step>
    </View>
  );
};

const centred = height => ({
  position: 'absolute',
  top: '50%',
  height,
  marginTop: -height / 2,
});

const useStyles = themedStyles(colors => ({
  step: { alignItems: 'stretch' },
  words: { width: '56%', paddingVertical: space.xs },
  track: { flex: 1, marginHorizontal: DOT / 2 },
  link: { position: 'absolute', width: 1, backgroundColor: colors.fieldEdge },
  upper: { top: 0, bottom: '50%' },
  lower: { top: '50%', bottom: 0 },
  bar: { ...centred(BAR), minWidth: 1, backgroundColor: colors.fieldEdge },
  up: { backgroundColor: colors.glow },
  range: {
    ...centred(DOT * 2),
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.glow,
    backgroundColor: colors.faintGlow,
  },
  dot: {
    ...centred(DOT),
    width: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  todayDot: { backgroundColor: colors.link },
  askingDot: { backgroundColor: colors.text },
  askingLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));

export default PriceWalk;

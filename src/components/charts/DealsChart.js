import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { CHART_HEIGHT, dealNear, layOutChart } from './chartLayout';
import ChartLegend from './ChartLegend';
import DealRow from './DealRow';
import DealsPlot from './DealsPlot';

const NONE = [];
const RING = 16;

// One dot a deal, from `from` to `to`; touching one spells it out. `levels` are
// horizontal lines, { label, priceKrw, emphasis }, and `lines` are trends,
// { kind, points: [{ date, priceKrw }] }.
const DealsChart = ({
  label,
  deals,
  from,
  to,
  incompleteFrom,
  levels = NONE,
  lines = NONE,
}) => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(null);
  const layout = useMemo(() => {
    const marks = [...deals, ...levels, ...lines.flatMap(each => each.points)];
    const pricesKrw = marks.map(mark => mark.priceKrw);
    return width && marks.length
      ? layOutChart({ width, from, to, pricesKrw })
      : null;
  }, [deals, levels, lines, width, from, to]);
  const picked = layout && deals.includes(touched) ? touched : null;
  const incomplete = incompleteFrom < to;
  const pick = ({ nativeEvent }) =>
    setTouched(layout && dealNear(deals, layout, nativeEvent));

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pick}
      >
        {layout && (
          <DealsPlot
            width={width}
            layout={layout}
            deals={deals}
            levels={levels}
            lines={lines}
            incompleteFrom={incomplete ? incompleteFrom : null}
          />
        )}
        {picked && (
          <View
            style={[
              styles.ring,
              {
                left: layout.x(picked.dealDate),
                top: layout.y(picked.priceKrw),
              },
            ]}
          />
        )}
      </View>
      {picked && <DealRow deal={picked} style={styles.picked} />}
      <ChartLegend deals={deals} levels={levels} incomplete={incomplete} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  chart: { gap: space.sm },
  // Touches must land on this view, to be measured from its corner.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.text,
  },
  picked: {
    paddingHorizontal: space.md,
    borderRadius: radius.badge,
    backgroundColor: colors.noteWash,
  },
}));

export default DealsChart;

import { curveMonotoneX, line } from 'd3-shape';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { font } from '../../constants/font';
import { useColors } from '../../constants/theme';
import { useFormat } from '../../hooks';
import { axisPriceText, CHART_HEIGHT } from './chartLayout';
import { dotLook, incompleteLook, kindColor, levelLook } from './marks';

// With more deals than this, dots are drawn smaller and paler.
const CROWD = 60;

const DealsPlot = ({ width, layout, deals, levels, lines, incompleteFrom }) => {
  const { i18n } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const { plot, x, y } = layout;
  const axisText = { ...font(400), fontSize: 11, fill: colors.muted };
  const dotSize =
    deals.length > CROWD ? { r: 2.5, opacity: 0.5 } : { r: 4, opacity: 0.85 };
  const across = krw => ({
    x1: plot.left,
    x2: plot.right,
    y1: y(krw),
    y2: y(krw),
  });
  const pathThrough = line(
    point => x(point.date),
    point => y(point.priceKrw),
  ).curve(curveMonotoneX);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {incompleteFrom && (
        <Rect
          x={x(incompleteFrom)}
          y={plot.top}
          width={plot.right - x(incompleteFrom)}
          height={plot.bottom - plot.top}
          {...incompleteLook(colors)}
        />
      )}
      {layout.priceTicks.map(krw => (
        <Fragment key={krw}>
          <Line {...across(krw)} stroke={colors.line} />
          <Text x={plot.left - 7} y={y(krw) + 4} textAnchor="end" {...axisText}>
            {axisPriceText(krw, i18n.language)}
          </Text>
        </Fragment>
      ))}
      {layout.dateTicks.map(date => (
        <Text
          key={date}
          x={x(date)}
          y={CHART_HEIGHT - 6}
          textAnchor="middle"
          {...axisText}
        >
          {format.month(date)}
        </Text>
      ))}
      {deals.map((deal, index) => (
        <Circle
          key={index}
          testID="deal-dot"
          cx={x(deal.dealDate)}
          cy={y(deal.priceKrw)}
          {...dotSize}
          {...dotLook(colors, deal)}
        />
      ))}
      {lines.map(({ kind, points }, index) => (
        <Path
          key={index}
          d={pathThrough(points) ?? ''}
          fill="none"
          stroke={kindColor(colors, kind)}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      ))}
      {levels.map(level => (
        <Line
          key={level.label}
          {...across(level.priceKrw)}
          {...levelLook(colors, level)}
        />
      ))}
    </Svg>
  );
};

// Picking a deal must not redraw hundreds of dots.
export default memo(DealsPlot);

import { scaleLinear } from 'd3-scale';
import { addMonths, daysBetween } from '../../../domain/dates';

export const CHART_HEIGHT = 190;
const MARGIN = { top: 10, right: 10, bottom: 24, left: 46 };
const PRICE_TICKS = 4;
const MONTH_LABEL_WIDTH = 58;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120];
const TOUCH_REACH = 40;

const UNITS = {
  ko: [
    [1e8, '억'],
    [1e4, '만'],
  ],
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
  ],
};

// 4.5억 or 450M: an axis has no room for 4억 5,000만.
export const axisPriceText = (krw, language) => {
  const [large, small] = UNITS[language];
  const [size, name] = krw >= large[0] ? large : small;
  return krw ? `${krw / size}${name}` : '0';
};

const monthTicks = (from, to, room) => {
  const months = daysBetween(from, to) / 30;
  const step = MONTH_STEPS.find(each => months / each <= room);
  const ticks = [];
  const first = `${from.slice(0, 4)}-01-01`;
  for (let date = first; step && date <= to; date = addMonths(date, step)) {
    ticks.push(date);
  }
  return ticks.filter(date => date >= from);
};

export const layOutChart = ({ width, from, to, pricesKrw }) => {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
  };
  const lowest = Math.min(...pricesKrw);
  const highest = Math.max(...pricesKrw);
  // The second term gives equal prices a height to stand in.
  const padding = Math.max((highest - lowest) * 0.1, highest * 0.02);
  const y = scaleLinear(
    [Math.max(lowest - padding, 0), highest + padding],
    [plot.bottom, plot.top],
  );
  const byTime = scaleLinear(
    [Date.parse(from), Date.parse(to)],
    [plot.left, plot.right],
  ).clamp(true);
  const x = date => byTime(Date.parse(date));
  return {
    plot,
    x,
    y,
    priceTicks: y.ticks(PRICE_TICKS),
    dateTicks: monthTicks(
      from,
      to,
      (plot.right - plot.left) / MONTH_LABEL_WIDTH,
    ).filter(date => x(date) + MONTH_LABEL_WIDTH / 2 <= width),
  };
};

export const dealNear = (deals, { x, y }, { locationX, locationY }) => {
  const distanceTo = deal =>
    deal
      ? Math.hypot(x(deal.dealDate) - locationX, y(deal.priceKrw) - locationY)
      : TOUCH_REACH;
  return deals.reduce(
    (best, deal) => (distanceTo(deal) < distanceTo(best) ? deal : best),
    null,
  );
};

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, ChipRow, Row } from '../../components';
import RangeSlider from '../../components/RangeSlider';
import { useFormat } from '../../hooks';

const EOK = 100_000_000;

const RANGES = {
  price: {
    names: ['minPriceKrw', 'maxPriceKrw'],
    unit: 'won',
    stops: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 20, 25, 30, 50].map(
      eok => eok * EOK,
    ),
    presets: [3, 6, 9, 15].map(eok => ({ max: eok * EOK })),
  },
  area: {
    names: ['minAreaM2', 'maxAreaM2'],
    unit: 'm2',
    stops: [20, 30, 40, 50, 60, 70, 80, 85, 100, 115, 135, 165],
    presets: [
      { max: 40 },
      { min: 40, max: 60 },
      { min: 60, max: 85 },
      { min: 85 },
    ],
  },
};

const RangeFilter = ({ kind, filters, onChange }) => {
  const { t } = useTranslation();
  const {
    names: [minName, maxName],
    unit,
    stops,
    presets,
  } = RANGES[kind];
  const write = useFormat()[unit];
  const range = { min: filters[minName], max: filters[maxName] };

  const setRange = ({ min, max }) =>
    onChange({
      ...filters,
      [minName]: min || undefined,
      [maxName]: max || undefined,
    });
  const rangeText = ({ min, max }) => {
    const ends = min ? (max ? 'between' : 'from') : max ? 'upTo' : 'any';
    return t(`map.filters.range.${ends}`, { min: write(min), max: write(max) });
  };

  return (
    <View>
      <Row spread wrap>
        <AppText variant="strong" color="soft">
          {t(`map.filters.ranges.${kind}`)}
        </AppText>
        <AppText variant="strong" color="link">
          {rangeText(range)}
        </AppText>
      </Row>
      <RangeSlider
        testID={`slider-${kind}`}
        stops={stops}
        range={range}
        onChange={setRange}
      />
      <ChipRow>
        {presets.map(preset => {
          const title = rangeText(preset);
          const selected = title === rangeText(range);
          return (
            <Chip
              key={title}
              title={title}
              selected={selected}
              onPress={() => setRange(selected ? {} : preset)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
};

export default RangeFilter;

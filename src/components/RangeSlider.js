import { Slider } from '@miblanchard/react-native-slider';
import { View } from 'react-native';
import {
  radius,
  themedStyles,
  TOUCH_SIZE,
  useColors,
} from '../constants/theme';

const THUMB_TARGET = { width: TOUCH_SIZE, height: TOUCH_SIZE };

// As large as its touch target: the library shifts a smaller thumb when grabbed.
const Thumb = () => {
  const styles = useStyles();
  return (
    <View testID="thumb" style={styles.target}>
      <View style={styles.thumb} />
    </View>
  );
};

const renderThumb = () => <Thumb />;

// The thumbs rest on `stops`, or past them at either end, which means no limit.
// Screen readers skip it: the fields beside it set the same range.
const RangeSlider = ({ stops, range, onChange, testID }) => {
  const colors = useColors();
  const lastPosition = stops.length + 1;
  const { min, max } = range ?? {};
  // A typed end that falls between two stops rests on the outer one.
  const positions = [
    Number.isFinite(min) ? stops.filter(stop => stop <= min).length : 0,
    Number.isFinite(max)
      ? stops.filter(stop => stop < max).length + 1
      : lastPosition,
  ];
  const move = (moved, thumb) => {
    if (moved[thumb] !== positions[thumb]) {
      onChange({
        ...range,
        [thumb ? 'max' : 'min']: stops[moved[thumb] - 1] ?? '',
      });
    }
  };
  return (
    <View aria-hidden testID={testID}>
      <Slider
        step={1}
        minimumValue={0}
        maximumValue={lastPosition}
        value={positions}
        onValueChange={move}
        trackClickable={false}
        thumbTouchSize={THUMB_TARGET}
        renderThumbComponent={renderThumb}
        minimumTrackTintColor={colors.fill}
        maximumTrackTintColor={colors.line}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  target: { ...THUMB_TARGET, alignItems: 'center', justifyContent: 'center' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.fill,
    backgroundColor: colors.onFill,
  },
}));

export default RangeSlider;

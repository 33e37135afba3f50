import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import AppText from './AppText';
import BarText from './BarText';
import Touchable from './Touchable';

// Switches between views. `options` are { value, label }.
const Segments = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.chosen]}
          >
            <BarText>
              <AppText
                variant="strong"
                color={selected ? 'onFill' : 'link'}
                align="center"
              >
                {option.label}
              </AppText>
            </BarText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control + 3,
    backgroundColor: colors.wash,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.fill },
}));

export default Segments;

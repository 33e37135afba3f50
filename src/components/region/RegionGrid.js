import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { AppText, Touchable } from '..';

const LONGEST_NAME_IN_THREE_COLUMNS = 5;

const RegionGrid = ({ regions, isChosen, isDisabled, onPress }) => {
  const styles = useStyles();
  const short = regions.every(
    ({ name }) => name.length <= LONGEST_NAME_IN_THREE_COLUMNS,
  );
  return (
    <View style={styles.grid}>
      {regions.map(region => {
        const selected = isChosen(region);
        return (
          <View key={region.code} style={short ? styles.third : styles.half}>
            <Touchable
              label={region.name}
              aria-pressed={selected}
              accessibilityState={{ selected }}
              disabled={isDisabled(region)}
              onPress={() => onPress(region)}
              style={[styles.tile, selected && styles.chosen]}
            >
              <AppText
                variant="strong"
                align="center"
                color={selected ? 'onFill' : 'text'}
              >
                {region.name}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  half: { width: '50%', padding: space.xs },
  third: { width: '33.33%', padding: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));

export default RegionGrid;

import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import AppText from '../controls/AppText';
import BarText from '../controls/BarText';

// `figures` are { label, value, caption? }, three across where they fit.
const FigureTiles = ({ figures }) => {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value, caption }) => (
        <View key={label} accessible style={styles.tile}>
          <BarText>
            <AppText variant="cardTitle" color="link" align="center">
              {value}
            </AppText>
            <AppText variant="caption" color="soft" align="center">
              {label}
            </AppText>
            {Boolean(caption) && (
              <AppText variant="small" color="soft" align="center">
                {caption}
              </AppText>
            )}
          </BarText>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
}));

export default FigureTiles;

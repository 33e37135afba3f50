import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { deviceFontScale } from '../../utils/enlargedText';
import AppText from '../controls/AppText';

const NARROWEST = 80;

// `figures` are { label, value, caption? }, three across where they fit.
const FigureTiles = ({ figures }) => {
  const styles = useStyles();
  const minWidth = NARROWEST * Math.min(deviceFontScale(), 2);
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value, caption }) => (
        <View key={label} accessible style={[styles.tile, { minWidth }]}>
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

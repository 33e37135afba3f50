import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../constants/theme';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import BarText from '../controls/BarText';
import Gradient from '../controls/Gradient';

const OVERLAP = 25;

// A tab's root. `overlap`, a SearchBox or Segments, lies half over the header's edge.
const TabScreen = ({ title, subtitle, action, overlap, children }) => {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  return (
    <View style={styles.page}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View
        style={[styles.header, overlap && styles.overlapped, { paddingTop }]}
      >
        <Gradient />
        <BarText>
          <Row>
            <View style={styles.words}>
              <AppText role="heading" variant="header" color="onFill">
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText color="onFill">{subtitle}</AppText>
              )}
            </View>
            {action}
          </Row>
        </BarText>
      </View>
      {overlap && (
        <View style={styles.overlap}>
          <BarText>{overlap}</BarText>
        </View>
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  overlapped: { paddingBottom: OVERLAP + space.md },
  words: { flex: 1 },
  overlap: { marginTop: -OVERLAP, marginHorizontal: space.gutter, zIndex: 1 },
}));

export default TabScreen;

import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles, useColors } from '../../constants/theme';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useOverlays } from '../../stores/overlays';
import BarText from '../controls/BarText';
import ConfirmDialog from '../overlays/ConfirmDialog';
import Notice from '../overlays/Notice';
import Banners, { useBanners } from './Banners';
import CoveredEdge from './CoveredEdge';

// What surrounds every screen. The app draws edge to edge, where neither system
// makes room for the keyboard, so that is done here, once.
const AppFrame = ({ children }) => {
  const styles = useStyles();
  const { isDark } = useColors();
  const banners = useBanners();
  const hasBanner = banners.length > 0;
  const sheetOpen = useOverlays(overlays => overlays.openSheets > 0);
  const question = useOverlays(overlays => overlays.question);
  const keyboardShown = useKeyboardShown();
  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <StatusBar
          barStyle={isDark || hasBanner ? 'light-content' : 'dark-content'}
        />
        <BarText>{hasBanner && <Banners banners={banners} />}</BarText>
        <CoveredEdge edge={hasBanner && 'top'}>
          <CoveredEdge edge={keyboardShown && 'bottom'}>{children}</CoveredEdge>
        </CoveredEdge>
        {!sheetOpen && <Notice />}
        {question && <ConfirmDialog {...question} />}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
};

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));

export default AppFrame;

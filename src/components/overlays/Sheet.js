import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../constants/theme';
import { useIsShown } from '../../hooks';
import { useOverlays } from '../../stores/overlays';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import BarText from '../controls/BarText';
import IconButton from '../controls/IconButton';
import Notice from './Notice';

const countSheet = change =>
  useOverlays.setState(({ openSheets }) => ({
    openSheets: openSheets + change,
  }));

const OpenSheet = ({ title, height, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const sheet = useRef(null);
  // The library's drag handler keeps the callback of its first render.
  const latestOnClose = useRef(onClose);
  latestOnClose.current = onClose;

  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    sheet.current.open();
    countSheet(1);
    return () => countSheet(-1);
  }, []);

  // The owner may keep the sheet, as when the user will not discard typed text.
  const handleDismissal = () => {
    latestOnClose.current();
    sheet.current?.open();
  };

  return (
    <RBSheet
      ref={sheet}
      draggable
      height={height ?? window.height * 0.85}
      openDuration={200}
      closeDuration={150}
      onClose={handleDismissal}
      customStyles={styles}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customModalProps={{
        'aria-label': title,
        onRequestClose: () => onClose(),
      }}
    >
      <BarText>
        <Row style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="section"
            style={styles.fill}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
      </BarText>
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <Notice />
    </RBSheet>
  );
};

// The library's sheet is a modal that would stay over a pushed screen, so it
// leaves while its own screen is covered. Keep typed values in its owner.
const Sheet = ({ visible, ...props }) =>
  useIsShown() && visible ? <OpenSheet {...props} /> : null;

const useStyles = themedStyles(colors => ({
  wrapper: { backgroundColor: colors.scrim },
  container: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  draggableIcon: { backgroundColor: colors.fieldEdge },
  header: { paddingLeft: space.gutter, paddingRight: space.sm },
  fill: { flex: 1 },
}));

export default Sheet;

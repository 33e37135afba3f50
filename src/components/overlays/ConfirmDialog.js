import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { radius, space, themedStyles } from '../../constants/theme';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import Button from '../controls/Button';

// iOS cannot open or close one modal while another is on its way, and a sheet
// often leaves just as a question comes or goes.
const TopLayer = ({ children, ...props }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal transparent {...props}>
      {children}
    </Modal>
  );

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => answer(false);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <TopLayer aria-label={title} onRequestClose={cancel}>
      <ScrollView
        contentContainerStyle={styles.scrim}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View onAccessibilityEscape={cancel} style={styles.dialog}>
          <AppText role="heading" aria-level={2} variant="section">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="soft">{message}</AppText>}
          <Row wrap style={styles.answers}>
            <Button
              variant="neutral"
              title={cancelLabel ?? t('common.cancel')}
              onPress={cancel}
              style={styles.answer}
            />
            <Button
              variant={destructive ? 'delete' : 'primary'}
              title={confirmLabel}
              onPress={() => answer(true)}
              style={styles.answer}
            />
          </Row>
        </View>
      </ScrollView>
    </TopLayer>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  answers: { marginTop: space.md },
  answer: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
}));

export default ConfirmDialog;

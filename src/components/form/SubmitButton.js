import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOffline } from '../../hooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { errorText } from '../../i18n/errorText';
import Note from '../content/Note';
import Button from '../controls/Button';

const worthRetrying = error => error.code === 'timeout' || error.status >= 500;

// Sends the form, and says why the last attempt failed. It is disabled offline.
const SubmitButton = ({ title, disabled, style, ...props }) => {
  const { t } = useTranslation();
  const { status, values, isSubmitting, submitForm } = useFormikContext();
  const offline = useOffline();
  const failure = status?.values === values && status.error;
  const reason = failure && errorText(failure);
  useAnnouncement(reason);
  return (
    <View style={[styles.stack, style]}>
      {failure && <Note accessible role="alert" tone="danger" title={reason} />}
      <Button
        title={failure && worthRetrying(failure) ? t('common.retry') : title}
        busy={isSubmitting}
        disabled={offline || disabled}
        onPress={submitForm}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});

export default SubmitButton;

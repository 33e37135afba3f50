import { Linking } from 'react-native';
import i18n from '../i18n';
import { notifyFailure } from '../stores/overlays';

const telUrl = phone => `tel:${phone.replace(/[^\d+]/g, '')}`;

// A tablet may have no dialer; the number is then shown.
export const dial = phone =>
  Linking.openURL(telUrl(phone)).catch(async () => {
    // iOS also fails when the person cancels its prompt to call.
    if (!(await Linking.canOpenURL(telUrl(phone)))) {
      notifyFailure(i18n.t('common.cannotDial', { phone }));
    }
  });

import { Share } from 'react-native';
import i18n from '../i18n';
import { notifyFailure } from '../stores/overlays';

export const shareText = message =>
  Share.share({ message }).catch(() =>
    notifyFailure(i18n.t('common.cannotShare')),
  );

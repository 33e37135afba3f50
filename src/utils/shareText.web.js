import i18n from '../i18n';
import { notify, notifyFailure } from '../stores/overlays';

// Most desktop browsers have no share sheet, so there the text is copied.
export const shareText = async text => {
  try {
    if (navigator.share) {
      await navigator.share({ text });
    } else {
      await navigator.clipboard.writeText(text);
      notify(i18n.t('common.copied'));
    }
  } catch (error) {
    if (error.name !== 'AbortError') {
      notifyFailure(i18n.t('common.cannotShare'));
    }
  }
};

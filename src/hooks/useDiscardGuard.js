import { useNavigation, usePreventRemove } from '@react-navigation/native';
import i18n from '../i18n';
import { askToConfirm } from '../stores/overlays';

export const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    destructive: true,
  });

// Asks before a changed form's screen closes. Leaving from `onSubmit` passes.
export const useDiscardGuard = form => {
  const navigation = useNavigation();
  usePreventRemove(form.dirty && !form.isSubmitting, async ({ data }) => {
    if (await askToDiscard()) {
      navigation.dispatch(data.action);
    }
  });
};

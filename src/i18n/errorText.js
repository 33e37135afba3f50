import { messageIn } from '../../domain/fieldMessages';
import i18n from '.';

// A failed call in the user's language. A code that no area words keeps the server's sentence.
export const errorText = error => {
  const key = `errors.${error.code}`;
  if (i18n.exists(key)) {
    return i18n.t(key, { replace: error.details });
  }
  return error.status
    ? messageIn(i18n.language, error.message)
    : i18n.t('common.unexpected');
};

import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { messageIn } from '../../../domain/fieldMessages';

// A list or a range holds its errors by part.
const firstMessage = error =>
  error && typeof error === 'object'
    ? Object.values(error).map(firstMessage).find(Boolean)
    : error;

export const useFormField = name => {
  const { i18n } = useTranslation();
  const form = useFormikContext();
  const value = getIn(form.values, name);

  const visited = form.submitCount > 0 || getIn(form.touched, name);
  const ownError = visited && firstMessage(getIn(form.errors, name));
  // The server's objection stands until the value changes.
  const serverError =
    getIn(form.status?.values, name) === value &&
    form.status?.error?.fields?.[name];
  const error = ownError || serverError;

  return {
    value,
    error: error ? messageIn(i18n.language, error) : undefined,
    setValue: next => form.setFieldValue(name, next),
    // Leaving a field empty is no mistake until the form is sent.
    touch: () =>
      (value ?? '') !== '' && form.setFieldTouched(name, true, false),
  };
};

import { prepareDataForValidation, useFormik } from 'formik';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { runSave } from '../services/saving';

// Formik over a domain schema. `onSubmit` gets the values as the schema casts
// them; what it throws is kept in `status`, for the fields and the submit
// button to show. With `saves`, it runs as a save (see runSave).
export const useForm = ({ schema, onSubmit, saves = false, ...options }) => {
  const submission = useRef(null);

  const submit = async (values, form) => {
    Keyboard.dismiss();
    form.setStatus(undefined);
    const send = () =>
      onSubmit(schema.cast(prepareDataForValidation(values)), form);
    try {
      await (saves ? runSave(send) : send());
    } catch (error) {
      form.setStatus({ error, values });
    }
  };

  return useFormik({
    validationSchema: schema,
    // A second tap joins the submission that is under way.
    onSubmit: (values, form) => {
      submission.current ??= submit(values, form).finally(() => {
        submission.current = null;
      });
      return submission.current;
    },
    ...options,
  });
};

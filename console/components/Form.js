import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Failure from './Failure';

// Checks its fields with `schema`, sends them with `send`, and puts the server's
// objections under the fields that they name.
const Form = ({
  schema,
  initial = {},
  send,
  onDone,
  onCancel,
  submitLabel,
  tone = 'main',
  children,
}) => {
  const { t } = useTranslation();
  const element = useRef();
  const save = useMutation({ mutationFn: values => send(values) });
  const form = useFormik({
    initialValues: initial,
    validationSchema: schema,
    onSubmit: (typed, { setFieldError }) => {
      const values = schema?.cast(typed) ?? typed;
      return save.mutateAsync(values).then(
        answer => onDone?.(answer, values),
        ({ fields = {} }) =>
          Object.entries(fields).forEach(problem => setFieldError(...problem)),
      );
    },
  });
  useEffect(() => {
    element.current.querySelector('[aria-invalid=true]')?.focus();
  }, [form.isSubmitting, form.submitCount]);

  return (
    <FormikProvider value={form}>
      <form
        ref={element}
        className="stack"
        noValidate
        data-dirty={form.dirty}
        onSubmit={form.handleSubmit}
      >
        {children}
        <Failure error={save.error} />
        <div className="row">
          <Button type="submit" tone={tone} disabled={form.isSubmitting}>
            {submitLabel}
          </Button>
          {onCancel && <Button onClick={onCancel}>{t('cancel')}</Button>}
        </div>
      </form>
    </FormikProvider>
  );
};

export default Form;

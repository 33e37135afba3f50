import { useField, useFormikContext } from 'formik';
import { useId } from 'react';
import { messageIn } from '../../domain/fieldMessages';
import { useWording } from '../hooks/useWording';

// In a table cell, `bare` leaves the label to screen readers.
const Field = ({
  name,
  label,
  hint,
  unit,
  bare,
  as: Control = 'input',
  ...rest
}) => {
  const { language } = useWording();
  const { submitCount } = useFormikContext();
  const [field, meta] = useField(name);
  const id = useId();
  // Merely passing through an empty field is no mistake.
  const judged =
    submitCount > 0 || (meta.touched && meta.value !== meta.initialValue);
  const error = judged && meta.error;
  return (
    <div className="field">
      <label htmlFor={id} className={bare ? 'unseen' : undefined}>
        {label}
      </label>
      <div className="control">
        <Control
          {...field}
          value={field.value ?? ''}
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-note`}
          {...rest}
        />
        {unit && <span className="soft">{unit}</span>}
      </div>
      <small id={`${id}-note`} className={error ? 'fault' : undefined}>
        {error ? messageIn(language, error) : hint}
      </small>
    </div>
  );
};

export default Field;

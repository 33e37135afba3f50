import { FormikProvider } from 'formik';

// Hands a `useForm` to the fields inside. It draws nothing.
const Form = ({ form, children }) => (
  <FormikProvider value={form}>{children}</FormikProvider>
);

export default Form;

import { object, string } from 'yup';
import { bilingual } from './fieldMessages.js';
import { REQUIRED, textField } from './fields.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const PASSWORD_LENGTH = bilingual(
  `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
  `${MIN_PASSWORD_LENGTH}~${MAX_PASSWORD_LENGTH}자로 입력해 주세요`,
);

const email = textField(254)
  .transform(text => (typeof text === 'string' ? text.toLowerCase() : text))
  .required(REQUIRED)
  .email(
    bilingual(
      'Enter a valid email address',
      '올바른 이메일 주소를 입력해 주세요',
    ),
  );

const password = string()
  .typeError(PASSWORD_LENGTH)
  .required(REQUIRED)
  .max(MAX_PASSWORD_LENGTH, PASSWORD_LENGTH);

const newPassword = password.min(MIN_PASSWORD_LENGTH, PASSWORD_LENGTH);

export const signUpForm = object({
  email,
  password: newPassword,
  displayName: textField(30).required(REQUIRED),
});

export const signInForm = object({ email, password });

export const passwordChangeForm = object({
  currentPassword: password,
  password: newPassword,
});

export const passwordResetForm = object({
  email,
  code: textField(40).required(REQUIRED),
  password: newPassword,
});

export const resetCodeForm = object({ email });

export const operatorSignInForm = object({ password });

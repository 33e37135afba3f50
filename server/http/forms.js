// A route's `config.form` is the yup schema that the app's form also uses.
import { ValidationError } from 'yup';
import { invalidInput } from './errors.js';

const MAX_NESTING = 8;

// yup looks keys up on plain objects and calls values' own methods, so a key
// such as "toString" would make it throw.
const isPlainData = (value, depth) =>
  value === null ||
  typeof value !== 'object' ||
  (depth < MAX_NESTING &&
    Object.entries(value).every(
      ([key, inner]) =>
        !(key in Object.prototype) && isPlainData(inner, depth + 1),
    ));

export const readForm = (form, body) => {
  if (body?.constructor !== Object || !isPlainData(body, 0)) {
    throw invalidInput({
      body: `Send a JSON object of this route's fields, at most ${MAX_NESTING} levels deep`,
    });
  }
  try {
    return form.validateSync(body, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // Reversed, so that a field's first problem is the one kept.
    const problems = error.inner.map(({ path, message }) => [
      path || 'body',
      message,
    ]);
    throw invalidInput(Object.fromEntries(problems.reverse()));
  }
};

// Some clients name JSON on every call, also on one with no body.
const acceptEmptyJson = api => {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parse(request, text, done) : done(null)),
  );
};

export const enforceForms = api => {
  acceptEmptyJson(api);
  api.addHook('onRoute', route => {
    const form = route.config?.form;
    if (form) {
      route.preValidation = async request => {
        request.body = readForm(form, request.body ?? {});
      };
    }
  });
};

// JSON Schema for query strings and path parameters.

export const fields = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
});

export const id = {
  type: 'integer',
  minimum: 1,
  maximum: Number.MAX_SAFE_INTEGER,
};

export const idParams = fields({ id }, ['id']);

export const regionCode = { type: 'string', pattern: '^\\d{10}$' };

// PostgreSQL refuses a NUL, even in a comparison.
export const shortText = {
  type: 'string',
  maxLength: 200,
  pattern: '^[^\\u0000]*$',
};

export const oneOf = choices => ({ type: 'string', enum: choices });

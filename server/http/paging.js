// A cursor holds the sort key of a page's last row, so a page costs the same
// however deep it is, and rows added meanwhile shift nothing.
import { invalidInput } from './errors.js';

export const pageQuery = {
  limit: { type: 'integer', minimum: 1, maximum: 100, default: 20 },
  cursor: { type: 'string', maxLength: 400 },
};

const fits = (value, type) =>
  ({
    integer: Number.isSafeInteger(value),
    number: Number.isFinite(value),
    string: typeof value === 'string' && !value.includes('\0'),
  })[type];

// `types` names the parts of the key, such as ['string', 'integer'].
export const readCursor = (cursor, types) => {
  if (!cursor) {
    return null;
  }
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (
      Array.isArray(key) &&
      types.every((type, index) => fits(key[index], type))
    ) {
      return key;
    }
  } catch {
    // Refused below, like any other cursor that we did not give out.
  }
  throw invalidInput({ cursor: 'Use the "next" value of the previous page' });
};

// `rows` holds up to `limit + 1` rows: the extra one shows that more follow.
export const pageOf = (rows, limit, keyOf) => ({
  items: rows.slice(0, limit),
  next:
    rows.length > limit
      ? Buffer.from(JSON.stringify(keyOf(rows[limit - 1]))).toString(
          'base64url',
        )
      : null,
});

// JSON kept as its UTF-8 bytes, one to a character. That is half the memory of a
// string with Hangul in it, and it is sent by plain copying.

export const packed = value =>
  Buffer.from(JSON.stringify(value)).toString('latin1');

// `items` are packed. `rest` holds the answer's other fields, all in ASCII.
export const listBody = (items, rest) =>
  Buffer.from(`{"items":[${items}],${JSON.stringify(rest).slice(1)}`, 'latin1');

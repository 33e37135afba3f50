// JSON kept as its UTF-8 bytes, one to a character. That is half the memory of a
// string with Hangul in it, and it is sent by plain copying.

export const packed = value =>
  Buffer.from(JSON.stringify(value)).toString('latin1');

// `items` are packed. `rest` holds the answer's other fields, all in ASCII.
export const listBody = (items, rest) =>
  `{"items":[${items}],${JSON.stringify(rest).slice(1)}`;

// Fastify would need the bytes copied into a Buffer first.
export const sendPacked = (reply, body) => {
  reply
    .type('application/json; charset=utf-8')
    .header('content-length', body.length)
    .hijack();
  reply.raw.writeHead(200, reply.getHeaders()).end(body, 'latin1');
};

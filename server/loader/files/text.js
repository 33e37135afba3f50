import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

const LAST_ASCII = 0x7f;

// Every table has Korean in its first lines, so its first chunk settles this.
// Node's own decoder misreads most of CP949.
const decoderFor = chunk => {
  const end = chunk.findLastIndex(byte => byte <= LAST_ASCII);
  return new TextDecoder(
    getBOMEncoding(chunk) ??
      (isUtf8(chunk.subarray(0, end)) ? 'utf-8' : 'euc-kr'),
  );
};

export async function* decodeText(chunks) {
  let decoder;
  for await (const chunk of chunks) {
    decoder ??= decoderFor(chunk);
    yield decoder.decode(chunk, { stream: true });
  }
}

export const wholeText = async chunks => {
  let whole = '';
  for await (const text of decodeText(chunks)) {
    whole += text;
  }
  return whole;
};

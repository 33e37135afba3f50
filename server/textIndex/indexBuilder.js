import { describePlace } from './describePlace.js';
import { buildPostings } from './postings.js';

const ENCODING = 'utf16le';
const BYTES_PER_CHARACTER = 2;

// Takes places a page at a time. The finished index is all typed arrays.
export const indexBuilder = () => {
  const entries = [];
  const vocabulary = new Set();

  const add = places => {
    for (const place of places) {
      const described = describePlace(place);
      described.vocabulary.forEach(key => vocabulary.add(key));
      entries.push({
        id: place.id,
        rank: place.rank ?? 0,
        text: described.text,
        keys: new Int32Array(described.keys)
          .sort()
          .filter((key, at, keys) => at === 0 || key !== keys[at - 1]),
      });
    }
  };

  const finish = () => {
    entries.sort((a, b) => b.rank - a.rank);
    const textStarts = new Int32Array(entries.length + 1);
    entries.forEach(({ text }, place) => {
      textStarts[place + 1] =
        textStarts[place] + text.length * BYTES_PER_CHARACTER;
    });
    const texts = Buffer.alloc(textStarts.at(-1));
    entries.forEach(({ text }, place) =>
      texts.write(text, textStarts[place], ENCODING),
    );
    return {
      ids: Float64Array.from(entries, entry => entry.id),
      texts,
      textStarts,
      ...buildPostings(
        entries.map(entry => entry.keys),
        vocabulary,
      ),
    };
  };

  return { add, finish };
};

export const textOf = ({ texts, textStarts }, place) =>
  texts.toString(ENCODING, textStarts[place], textStarts[place + 1]);

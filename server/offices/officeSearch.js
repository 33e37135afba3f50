// Offices by the start of their name or registration number.
import { sql } from 'kysely';
import { tidyRegistrationNo } from '../../domain/office.js';

const LAST_CHARACTER = '\u{10ffff}';

// Both are spelled as in their indexes.
const NAME = sql`replace(lower(offices.name), ' ', '')`;
export const numberOf = table =>
  sql`replace(${sql.ref(`${table}.registrationNo`)}, '-', '')`;
const NUMBER = numberOf('offices');

const startsWith = (key, start) =>
  sql`(${key} >= ${start} and ${key} < ${start + LAST_CHARACTER})`;

// The first `limit` matches among `offices`, a query with nothing selected, as
// { key, id } in that order. `after` is the [key, id] to go on from.
export const searchOffices = (offices, text, { limit, after }) => {
  // The stores' lower() changes A to Z alone.
  const name = text
    .normalize('NFC')
    .replace(/\s/g, '')
    .replace(/[A-Z]/g, letter => letter.toLowerCase());
  const number = tidyRegistrationNo(text).replaceAll('-', '') || name;

  const matches = (key, start) =>
    offices
      .select([key.as('key'), 'offices.id'])
      .where(startsWith(key, start))
      .$if(Boolean(after), later =>
        later.where(sql`(${key}, offices.id) > (${after[0]}, ${after[1]})`),
      );
  return matches(NAME, name)
    .unionAll(matches(NUMBER, number).where(sql`not ${startsWith(NAME, name)}`))
    .orderBy('key')
    .orderBy('id')
    .limit(limit)
    .execute();
};

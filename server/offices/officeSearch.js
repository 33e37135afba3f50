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

// The first `limit` matches, as { key, id } in that order. `after` is the
// [key, id] to go on from, and `only` a further condition.
export const searchOffices = (db, text, { limit, after, only }) => {
  // The stores' lower() changes A to Z alone.
  const name = text
    .normalize('NFC')
    .replace(/\s/g, '')
    .replace(/[A-Z]/g, letter => letter.toLowerCase());
  const number = tidyRegistrationNo(text).replaceAll('-', '') || name;

  const matches = (key, condition) =>
    db
      .selectFrom(
        db
          .selectFrom('offices')
          .select([key.as('key'), 'id'])
          .where(condition)
          .$if(Boolean(only), offices => offices.where(only))
          .$if(Boolean(after), later =>
            later.where(sql`(${key}, id) > (${after[0]}, ${after[1]})`),
          )
          .orderBy('key')
          .orderBy('id')
          .limit(limit)
          .as('matches'),
      )
      .selectAll();
  const named = startsWith(NAME, name);
  const numbered = sql`${startsWith(NUMBER, number)} and not ${named}`;
  return matches(NAME, named)
    .unionAll(matches(NUMBER, numbered))
    .orderBy('key')
    .orderBy('id')
    .limit(limit)
    .execute();
};

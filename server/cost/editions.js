// The operator's side of the rate tables: history, saving and withdrawing.
import {
  editionOn,
  editionsOf,
  NEVER_IN_FORCE,
  RATE_TABLES,
  UNKNOWN_REGION,
} from '../../domain/rates/rateTables.js';
import { logAction } from '../accounts/operatorLog.js';
import { bumpVersion } from '../db/versions.js';
import { ApiError, invalidInput, notFound } from '../http/errors.js';
import { presentEdition, RATES_TOPIC, savedEditions } from './rates.js';

// Newest first. An edition that ships with the product has no id.
export const editionHistory = async ({ db, clock }, name) => {
  const today = clock.today();
  const saved = await savedEditions(db);
  const current = editionOn(today, name, saved);
  const statusOf = (edition, next) => {
    if (edition === current) {
      return 'current';
    }
    const replaced = next?.effectiveFrom === edition.effectiveFrom;
    return edition.effectiveFrom > today && !replaced ? 'scheduled' : 'past';
  };
  return editionsOf(name, saved)
    .map((edition, index, all) => ({
      id: null,
      name,
      ...edition,
      status: statusOf(edition, all[index + 1]),
    }))
    .reverse();
};

const hasDongs = (db, prefix) =>
  db
    .selectFrom('regions')
    .select('code')
    .where('code', '>=', prefix.padEnd(10, '0'))
    .where('code', '<=', prefix.padEnd(10, '9'))
    .where('level', '=', 'dong')
    .limit(1)
    .executeTakeFirst();

// A mistyped or abolished code would match no address, and so tax nobody.
const refuseUnknownRegions = async (db, name, values, before) => {
  const lists = Object.entries(RATE_TABLES[name].schema.fields).filter(
    ([, field]) => field.meta().kind === 'regions',
  );
  for (const [key] of lists) {
    for (const [index, code] of values[key].entries()) {
      if (
        !before[key].includes(code) &&
        !(await hasDongs(db, code)) &&
        (await hasDongs(db, ''))
      ) {
        throw invalidInput({ [`values.${key}[${index}]`]: UNKNOWN_REGION });
      }
    }
  }
};

export const saveEdition = ({ db, clock }, name, edition) =>
  db.transaction().execute(async trx => {
    const { effectiveFrom, note, values } = edition;
    await bumpVersion(trx, RATES_TOPIC);
    const today = clock.today();
    const current = editionOn(today, name, await savedEditions(trx));
    if (
      effectiveFrom < current.effectiveFrom &&
      current.effectiveFrom <= today
    ) {
      throw invalidInput({ effectiveFrom: NEVER_IN_FORCE });
    }
    await refuseUnknownRegions(trx, name, values, current.values);
    const row = await trx
      .insertInto('rateEditions')
      .values({
        name,
        effectiveFrom,
        note,
        valuesJson: JSON.stringify(values),
        savedAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await logAction(trx, clock, 'saveRates', { table: name, effectiveFrom });
    return presentEdition(row);
  });

export const withdrawEdition = ({ db, clock }, name, id) =>
  db.transaction().execute(async trx => {
    await bumpVersion(trx, RATES_TOPIC);
    const edition = await trx
      .deleteFrom('rateEditions')
      .where('name', '=', name)
      .where('id', '=', id)
      .returning('effectiveFrom')
      .executeTakeFirst();
    if (!edition) {
      throw notFound('Edition');
    }
    if (edition.effectiveFrom <= clock.today()) {
      throw new ApiError(
        409,
        'edition_in_history',
        'An edition that has taken effect stays in the history; save a new one',
      );
    }
    await logAction(trx, clock, 'withdrawRates', { table: name, ...edition });
  });

import {
  FUTURE_YEAR,
  OFFICE_AD_ITEMS,
  OPERATOR_CHANGES_THIS,
} from '../../domain/office.js';
import { ApiError, invalidInput } from '../http/errors.js';
import { officeDongs } from './dongSets.js';
import { findOffice, readOwnOffice } from './officeQuery.js';
import { removeOffice } from './removeOffice.js';
import { takeTurnAs, takeTurnAsAgent } from './turn.js';

export const checkFoundedYear = (clock, { foundedYear }) => {
  if (foundedYear > Number(clock.today().slice(0, 4))) {
    throw invalidInput({ foundedYear: FUTURE_YEAR });
  }
};

export const updateOffice = async (trx, id, fields) => {
  if (Object.keys(fields).length) {
    await trx.updateTable('offices').set(fields).where('id', '=', id).execute();
  }
};

// Every application is a new office, whatever its number. A second try also
// gets a new id, so the operator can only verify the details that they read.
export const applyForOffice = async (trx, clock, userId, application) => {
  const { dongCodes, ...fields } = application;
  checkFoundedYear(clock, fields);
  const { officeId, refusal } = await takeTurnAs(trx, userId);
  if (refusal === 'rejected') {
    await removeOffice(trx, clock, officeId);
  } else if (officeId) {
    throw new ApiError(409, 'already_applied', 'You already have an office');
  }
  const { id } = await trx
    .insertInto('offices')
    .values({ ...fields, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await officeDongs.replace(trx, id, dongCodes);
  await trx
    .updateTable('users')
    .set({ officeId: id })
    .where('id', '=', userId)
    .execute();
  return readOwnOffice(trx, clock, id);
};

// Name, number, broker and address say which office this is, so an agent may
// fill in a missing one but never replace one.
export const editOwnOffice = async (trx, clock, userId, edit) => {
  const { dongCodes, ...fields } = edit;
  const id = await takeTurnAsAgent(trx, userId);
  const office = await findOffice(trx, clock, id);
  const replaced = OFFICE_AD_ITEMS.find(
    name => office[name] && name in fields && fields[name] !== office[name],
  );
  if (replaced) {
    throw invalidInput({ [replaced]: OPERATOR_CHANGES_THIS });
  }
  await updateOffice(trx, id, fields);
  if (dongCodes) {
    await officeDongs.replace(trx, id, dongCodes);
  }
  return readOwnOffice(trx, clock, id);
};

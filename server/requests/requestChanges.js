import { toCm2 } from '../../domain/area.js';
import { MAX_OPEN_REQUESTS, requestForm } from '../../domain/request.js';
import { ApiError } from '../http/errors.js';
import { readForm } from '../http/forms.js';
import { requestDongs } from '../offices/dongSets.js';
import { takeTurnAs } from '../offices/turn.js';
import { readOwnRequest } from './ownRequests.js';
import { findOwnRequest, isOpen, requireOpen } from './requestQuery.js';

const columnsOf = form => ({
  type: form.type,
  dealType: form.dealType,
  budgetMin: form.budgetMin ?? 0,
  budgetMax: form.budgetMax,
  areaMinCm2: toCm2(form.areaMin),
  areaMaxCm2: toCm2(form.areaMax),
  rooms: form.rooms ?? null,
  memo: form.memo ?? '',
});

// Makes open requests matched or closed, and declines what was still waiting.
export const endRequests = async (trx, ids, status) => {
  await trx
    .updateTable('requests')
    .set({ status })
    .where('id', 'in', ids)
    .execute();
  await trx
    .updateTable('proposals')
    .set({ status: 'declined' })
    .where('requestId', 'in', ids)
    .where('status', '=', 'sent')
    .execute();
};

export const createRequest = async (trx, clock, userId, form) => {
  await takeTurnAs(trx, userId);
  const open = await trx
    .selectFrom('requests')
    .select('id')
    .where('userId', '=', userId)
    .where(isOpen(clock))
    .execute();
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw new ApiError(
      409,
      'request_limit',
      `You have reached the limit of ${MAX_OPEN_REQUESTS} open requests; close one first`,
      { limit: MAX_OPEN_REQUESTS },
    );
  }
  const { id } = await trx
    .insertInto('requests')
    .values({
      ...columnsOf(form),
      userId,
      status: 'open',
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await requestDongs.replace(trx, id, form.dongCodes);
  return readOwnRequest(trx, clock, userId, id);
};

const changeConditions = async (trx, request, conditions) => {
  if (request.proposalCount) {
    throw new ApiError(
      409,
      'request_answered',
      'Offices have already answered these conditions; make a new request',
    );
  }
  const form = readForm(requestForm, { ...request, ...conditions });
  await trx
    .updateTable('requests')
    .set(columnsOf(form))
    .where('id', '=', request.id)
    .execute();
  await requestDongs.replace(trx, request.id, form.dongCodes);
};

export const editRequest = async (trx, clock, userId, id, edit) => {
  const { status, ...conditions } = edit;
  await takeTurnAs(trx, userId);
  const request = await readOwnRequest(trx, clock, userId, id);
  if (status === 'closed' && request.status === 'closed') {
    return request;
  }
  requireOpen(clock, request);
  if (status === 'closed') {
    await endRequests(trx, [id], 'closed');
  } else {
    await changeConditions(trx, request, conditions);
  }
  return readOwnRequest(trx, clock, userId, id);
};

export const deleteRequest = async (trx, userId, id) => {
  await takeTurnAs(trx, userId);
  await findOwnRequest(trx, userId, id);
  await trx.deleteFrom('requests').where('id', '=', id).execute();
};

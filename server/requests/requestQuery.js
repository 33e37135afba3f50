import { expressionBuilder } from 'kysely';
import { toM2 } from '../../domain/area.js';
import {
  closingDate,
  openSince,
  requestStatusOn,
} from '../../domain/request.js';
import { ApiError, notFound } from '../http/errors.js';

const build = expressionBuilder();

export const selectRequests = db =>
  db.selectFrom('requests').selectAll('requests');

// By date as well as status, so nothing waits for the daily job.
export const isOpen = clock =>
  build.and([
    build('requests.status', '=', 'open'),
    build('requests.createdAt', '>=', openSince(clock.today())),
  ]);

export const idsInDongsOf = officeId =>
  build
    .selectFrom('officeDongs')
    .innerJoin('requestDongs', 'requestDongs.dongCode', 'officeDongs.dongCode')
    .select('requestDongs.requestId')
    .where('officeDongs.officeId', '=', officeId);

// Says nothing of who asked: agents are given this too.
export const conditionsView = (clock, row) => ({
  id: row.id,
  type: row.type,
  dealType: row.dealType,
  budgetMin: row.budgetMin,
  budgetMax: row.budgetMax,
  areaMin: toM2(row.areaMinCm2),
  areaMax: toM2(row.areaMaxCm2),
  rooms: row.rooms,
  memo: row.memo,
  status: requestStatusOn(clock.today(), row),
  createdAt: row.createdAt,
  closesOn: closingDate(row.createdAt),
});

const findRequest = (query, id) =>
  query
    .where('requests.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Request'));

export const findOwnRequest = (db, userId, id) =>
  findRequest(selectRequests(db).where('userId', '=', userId), id);

// Someone else's request, in one of the agent's dongs.
export const findLocalRequest = (db, agent, id) =>
  findRequest(
    selectRequests(db)
      .where('userId', '!=', agent.id)
      .where(({ exists }) =>
        exists(idsInDongsOf(agent.officeId).where('requestId', '=', id)),
      ),
    id,
  );

export const requireOpen = (clock, row) => {
  const status = requestStatusOn(clock.today(), row);
  if (status !== 'open') {
    throw new ApiError(409, 'request_not_open', `This request is ${status}`);
  }
};

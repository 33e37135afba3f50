// Keeps this process's copy of the finder rows in step with the store. It
// replaces one district at a time, and lets requests run in between.
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { areaTypeOf } from '../../domain/area.js';
import { districtsOf } from '../prices/regionScope.js';
import { unpackRows } from './columns.js';
import { followRooms } from './followRooms.js';
import { fillIndex, indexedColumn } from './rangeIndex.js';
import { roomsOf } from './rooms.js';

const IDLE_MS = 250;
// A refresh marks most listings as changed without changing their rooms. No
// request waits for that backlog, which is worked off with pauses this long.
const BACKLOG_PAUSE_MS = 40;

const withRooms = (columns, listed) => {
  const { complexId, areaCm2 } = columns;
  const allot = (Values, length) => new Values(length);
  const rooms = indexedColumn(Float32Array, complexId.length, allot);
  const roomsEstimated = new Uint8Array(complexId.length);
  areaCm2.values.forEach((area, row) => {
    const found = roomsOf(listed.get(complexId[row]), areaTypeOf(area));
    rooms.values[row] = Number.isNaN(area) ? NaN : found.rooms;
    roomsEstimated[row] = Number(found.roomsEstimated);
  });
  fillIndex(rooms);
  return { ...columns, rooms, roomsEstimated };
};

// Gives a function that resolves to each district's columns, by its code. For
// some seconds after a start their rooms are estimates, unless it `needsRooms`.
export const followDistricts = app => {
  const { db } = app;
  const closing = new AbortController();
  const { signal } = closing;
  const districts = new Map();
  const versions = new Map();
  const turn = new Mutex();
  let behind = false;

  const rooms = followRooms(db, {
    signal,
    onComplete: () => versions.clear(),
    async onChange(ids) {
      (await districtsOf(db, ids)).forEach(code => versions.delete(code));
    },
  });

  const load = async code => {
    const { version, finderRows } = await db
      .selectFrom('districtFigures')
      .select(['version', 'finderRows'])
      .where('code', '=', code)
      .executeTakeFirstOrThrow();
    districts.set(code, withRooms(unpackRows(finderRows), rooms.listed));
    versions.set(code, version);
    await nextTurn(null, { signal });
  };

  const storedVersions = app.versions.cached(['prices'], () =>
    db.selectFrom('districtFigures').select(['code', 'version']).execute(),
  );

  const advance = () =>
    turn.runExclusive(async () => {
      behind = await rooms.advance();
      for (const { code, version } of await storedVersions()) {
        if ((versions.get(code) ?? 0) < version) {
          await load(code);
        }
      }
      return districts;
    });
  const current = app.versions.cached(['prices', 'listings'], advance);

  const completeRooms = async () => {
    while (!rooms.isComplete()) {
      await advance();
    }
    await turn.waitForUnlock();
  };

  const follow = async () => {
    while (!signal.aborted) {
      try {
        const pause = behind ? BACKLOG_PAUSE_MS : IDLE_MS;
        await sleep(pause, null, { signal, ref: false });
        await (behind ? advance() : current());
        await completeRooms();
      } catch {
        // The next request meets the failure again, and reports it.
      }
    }
  };
  const following = follow();
  app.addHook('onClose', async () => {
    closing.abort();
    await following;
  });
  return async ({ needsRooms }) => {
    if (needsRooms) {
      await completeRooms();
    }
    return current();
  };
};

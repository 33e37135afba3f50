// Keeps this process's copy of the finder rows in step with the store. It
// replaces one district at a time, and lets requests run in between.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { areaTypeOf } from '../../domain/area.js';
import { districtsOf } from '../prices/regionScope.js';
import { unpackRows } from './columns.js';
import { followRooms } from './followRooms.js';
import { roomsOf } from './rooms.js';

const CATCH_UP_MS = 250;

const withRooms = (columns, listed) => {
  const { complexId, areaCm2 } = columns;
  const rooms = new Float32Array(complexId.length).fill(NaN);
  const roomsEstimated = new Uint8Array(complexId.length);
  areaCm2.forEach((area, row) => {
    if (!Number.isNaN(area)) {
      const found = roomsOf(listed.get(complexId[row]), areaTypeOf(area));
      rooms[row] = found.rooms;
      roomsEstimated[row] = Number(found.roomsEstimated);
    }
  });
  return { ...columns, rooms, roomsEstimated };
};

// Gives a function that resolves to each district's columns, by its code.
export const followDistricts = app => {
  const { db } = app;
  const closing = new AbortController();
  const { signal } = closing;
  const districts = new Map();
  const versions = new Map();

  const rooms = followRooms(db, {
    signal,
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

  const current = app.versions.cached(['prices', 'listings'], async () => {
    await rooms.catchUp();
    const stored = await db
      .selectFrom('districtFigures')
      .select(['code', 'version'])
      .execute();
    for (const { code, version } of stored) {
      if (versions.get(code) !== version) {
        await load(code);
      }
    }
    return districts;
  });
  // A failure here is met again, and reported, by the next request.
  const catchUpQuietly = () => current().catch(() => {});

  const timer = setInterval(catchUpQuietly, CATCH_UP_MS).unref();
  app.addHook('onClose', async () => {
    closing.abort();
    clearInterval(timer);
    await catchUpQuietly();
  });
  return current;
};

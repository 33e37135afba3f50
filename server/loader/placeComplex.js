import { refreshFigures } from '../figures/refreshFigures.js';
import { ApiError, invalidInput, notFound } from '../http/errors.js';
import { bumpVersion } from '../db/versions.js';
import { withLoadLock } from './loadLock.js';
import { sweepLoads } from './loadOne.js';
import { isInKorea } from './places/addresses.js';
import { readSchoolDistances } from './places/schoolDistance.js';

const refuseToWait = () => {
  throw new ApiError(
    409,
    'load_running',
    'A load is running. Try again when it ends',
  );
};

const savePosition = async (trx, complexId, position) => {
  const complex = await trx
    .updateTable('complexes')
    .set(position)
    .where('id', '=', complexId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Complex'));
  // Kept with the spellings, it outlasts later loads and follows a renamed complex.
  await trx
    .updateTable('spellings')
    .set({ placedLat: position.lat, placedLng: position.lng })
    .where('complexId', '=', complexId)
    .execute();
  await bumpVersion(trx, 'complexes');
  const version = await bumpVersion(trx, 'deals');
  await trx
    .insertInto('staleComplexes')
    .values({ complexId, version })
    .onConflict(conflict =>
      conflict.column('complexId').doUpdateSet({ version }),
    )
    .execute();
  return complex;
};

// Pins a complex by hand, which goes before what any file says. Gives its row.
// `onSaved(trx, complex)` runs in the same transaction.
export const placeComplex = async (store, complexId, { lat, lng }, onSaved) => {
  if (!isInKorea({ lat, lng })) {
    throw invalidInput({ lat: 'The position must be in Korea' });
  }
  const place = async db => {
    await sweepLoads({ db, clock: store.clock });
    const distanceToSchool = await readSchoolDistances({ db, removedId: 0 });
    const position = {
      lat,
      lng,
      nearestElementaryM: distanceToSchool({ lat, lng }),
    };
    const complex = await db.transaction().execute(async trx => {
      const saved = await savePosition(trx, complexId, position);
      await onSaved?.(trx, saved);
      return saved;
    });
    await refreshFigures({ db, clock: store.clock });
    return complex;
  };
  return withLoadLock(store, place, refuseToWait);
};

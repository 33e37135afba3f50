import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { groupBy } from '../../../domain/groupBy.js';

// Further than this, the list of schools probably does not cover the place.
const MAX_DISTANCE_KM = 10;

// A closed school drops out of later lists, so each education office's schools
// are taken from its newest list alone.
const fromNewestLists = schools =>
  [...groupBy(schools, ({ authority }) => authority).values()].flatMap(own => {
    const newest = own
      .map(({ asOf }) => asOf)
      .sort()
      .at(-1);
    const loadIds = new Set(
      own.filter(({ asOf }) => asOf === newest).map(({ loadId }) => loadId),
    );
    return own.filter(({ loadId }) => loadIds.has(loadId));
  });

// Gives a function from a position to the metres, in a straight line, to the
// nearest elementary school, or null.
export const readSchoolDistances = async ({ db, removedId }) => {
  const schools = fromNewestLists(
    await db
      .selectFrom('schools')
      .selectAll()
      .where('loadId', '!=', removedId)
      .execute(),
  );
  const index = new KDBush(schools.length);
  schools.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();
  return ({ lat, lng }) => {
    const school = schools[around(index, lng, lat, 1, MAX_DISTANCE_KM)[0]];
    return school
      ? Math.round(distance(lng, lat, school.lng, school.lat) * 1000)
      : null;
  };
};

// Finds the dong that a deal file's region name means today.
import { groupBy } from '../../domain/groupBy.js';
import { dongCodeOf } from './codes.js';
import { lastWord, regionKey, withoutCityDistrict } from './regionKey.js';

// Gives a function from a region's name to:
//   dongCode    null where the tables do not know the name
//   regionName  today's full name
//   isFormer    whether the given name is an abolished one
//   locality    the same text for all names of one place
//   keys        the keys of all names that the place has had
export const createGazetteer = ({ regions, villages, formerRegions }) => {
  const places = regions
    .filter(({ level }) => level === 'dong')
    .concat(villages);
  const byCode = new Map(places.map(place => [place.code, place]));
  // Current places come first, since an abolished name can be given out again.
  const byLastWord = groupBy(places.concat(formerRegions), ({ fullName }) =>
    lastWord(fullName),
  );
  const formerNames = groupBy(formerRegions, ({ currentCode }) => currentCode);

  const districtKeys = new Set(
    regions
      .filter(({ level }) => level === 'district')
      .map(({ fullName }) => regionKey(fullName)),
  );

  // A complex that straddles a border is also filed under the next district, as
  // in 동작구 봉천동. That can only mean the city's one 봉천동.
  const acrossBorder = (key, namesakes) => {
    const [, district, city] = /^((\S+ )\S+구 )\S+ $/.exec(key) ?? [];
    const inCity = namesakes.filter(
      each => !each.currentCode && regionKey(each.fullName).startsWith(city),
    );
    return districtKeys.has(district) && inCity.length === 1
      ? inCity[0]
      : undefined;
  };

  return name => {
    const key = regionKey(name);
    const namesakes = byLastWord.get(lastWord(name)) ?? [];
    const match =
      namesakes.find(each => each.fullName === name) ??
      namesakes.find(each => regionKey(each.fullName) === key) ??
      acrossBorder(key, namesakes);
    const place = byCode.get(match?.currentCode ?? match?.code);
    const keys = [place ?? [], formerNames.get(place?.code) ?? []]
      .flat()
      .map(({ fullName }) => regionKey(fullName))
      .concat(key);
    return {
      dongCode: place ? dongCodeOf(place.code) : null,
      regionName: place?.fullName ?? name,
      isFormer: Boolean(match?.currentCode),
      locality: withoutCityDistrict(keys[0]),
      keys: [...new Set(keys)],
    };
  };
};

// The official list marks a code as abolished without naming what replaced it.
// Dongs move in groups and keep their names, so a dong's successor is its
// namesake in the district that shares most dongs with its old one.
import { groupBy } from '../../domain/groupBy.js';
import { districtCodeOf, dongCodeOf, provinceCodeOf } from './codes.js';
import { lastWord, regionKey } from './regionKey.js';

const SHARED_DONGS_THAT_PROVE_A_MOVE = 3;

// A new name leaves no trace in the list.
const RENAMED = { 4159012900: '여울동', 4159710400: '여울동' };

const isBelowDistrict = ({ code }) => code !== districtCodeOf(code);
const isVillage = ({ code }) => code !== dongCodeOf(code);
const cityOf = ({ fullName }) => regionKey(fullName).split(' ', 2).join(' ');

// The name below the district. A 면 that grows becomes an 읍.
const localName = region =>
  RENAMED[region.code] ??
  region.fullName
    .split(' ')
    .slice(isVillage(region) ? -2 : -1)
    .join(' ')
    .replace(/면( |$)/, '읍$1');

const onlyBest = (choices, scoreOf) => {
  const scores = choices.map(scoreOf);
  const best = scores.reduce((max, score) => Math.max(max, score), 0);
  return best && scores.indexOf(best) === scores.lastIndexOf(best)
    ? choices[scores.indexOf(best)]
    : undefined;
};

const dongSuccessors = (abolished, current) => {
  const byName = groupBy(current, localName);
  const namesakes = old => byName.get(localName(old)) ?? [];
  const move = (old, next) => old.code.slice(0, 5) + next.code.slice(0, 5);
  const shared = new Map();
  for (const old of abolished) {
    for (const next of namesakes(old)) {
      shared.set(move(old, next), (shared.get(move(old, next)) ?? 0) + 1);
    }
  }
  const [oldDistricts, newDistricts] = [abolished, current].map(regions =>
    groupBy(regions, ({ code }) => districtCodeOf(code)),
  );
  const likelihood = (old, next) => {
    const count = shared.get(move(old, next));
    if (cityOf(old) === cityOf(next)) {
      return count + current.length;
    }
    const smaller = Math.min(
      oldDistricts.get(districtCodeOf(old.code)).length,
      newDistricts.get(districtCodeOf(next.code)).length,
    );
    return count >= Math.max(SHARED_DONGS_THAT_PROVE_A_MOVE, smaller / 2)
      ? count
      : 0;
  };

  // The 리 of a renamed 면 are found by their own names, in the same district.
  const inDistrict = ({ code, fullName }) =>
    districtCodeOf(code) + lastWord(fullName);
  const villages = groupBy(current.filter(isVillage), inDistrict);
  return abolished.flatMap(old => {
    const next =
      onlyBest(namesakes(old), each => likelihood(old, each)) ??
      onlyBest(villages.get(inDistrict(old)) ?? [], () => 1);
    return next ? [[old.code, next.code]] : [];
  });
};

// Maps each abolished code that has a successor to it.
export const findSuccessors = (abolished, current) => {
  const moves = dongSuccessors(
    abolished.filter(isBelowDistrict),
    current.filter(isBelowDistrict),
  );
  const successors = new Map(moves);
  const abolishedCodes = new Set(abolished.map(({ code }) => code));
  // A larger region follows most of its parts.
  for (const codeAbove of [dongCodeOf, districtCodeOf, provinceCodeOf]) {
    for (const [code, parts] of groupBy(moves, ([old]) => codeAbove(old))) {
      if (abolishedCodes.has(code) && !successors.has(code)) {
        const targets = [...groupBy(parts, ([, next]) => codeAbove(next))];
        targets.sort(([, a], [, b]) => b.length - a.length);
        successors.set(code, targets[0][0]);
      }
    }
  }
  return successors;
};

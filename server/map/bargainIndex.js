import { wholePctUnder } from '../../domain/discount.js';
import { presentListingSummary } from '../figures/listingQuery.js';
import { toX, toY } from './grid.js';
import { packed } from './packedJson.js';
import {
  addEntry,
  createNode,
  rankOf,
  removeEntry,
  summarise,
} from './quadtree.js';

// A listing has an entry for each ranking in which it is a bargain.
const entriesOf = row => {
  const listing = presentListingSummary(row);
  const { bargain, discountPct, estimate } = listing;
  const backed = estimate?.verdict === 'below';
  const json = packed(listing);
  const nameJson = packed(row.complexName);
  const entry = (ranking, pct, tally) => ({
    x: toX(row.lng),
    y: toY(row.lat),
    key: rankOf(pct, row.id).key,
    json,
    areaCm2: row.areaCm2,
    floor: row.floor,
    tenantInPlace: listing.tenantInPlace,
    priceKrw: row.priceKrw,
    wholePct: wholePctUnder(row.priceKrw, tally),
    pct,
    id: row.id,
    backed,
    complexId: row.complexId,
    nameJson,
    updatedAt: row.updatedAt,
    type: row.type,
    ranking,
  });
  return [].concat(
    bargain
      ? entry('average', discountPct, {
          count: row.comparableCount,
          sumKrw: row.comparableSumKrw,
        })
      : [],
    backed
      ? entry('today', estimate.underPct, {
          count: 1,
          sumKrw: estimate.priceKrw,
        })
      : [],
  );
};

// Every bargain, in a tree for each ranking, and again for each property type.
export const createBargainIndex = () => {
  const entriesById = new Map();
  const trees = { average: new Map(), today: new Map() };

  const tree = (ranking, type) => {
    if (!trees[ranking].has(type)) {
      trees[ranking].set(type, createNode());
    }
    return trees[ranking].get(type);
  };
  const inBothTrees = change => entry => {
    change(tree(entry.ranking), entry);
    change(tree(entry.ranking, entry.type), entry);
  };

  // Takes out the listings `ids`, and puts in `rows`, which are among them.
  const replace = (ids, rows) => {
    for (const id of ids) {
      entriesById.get(id)?.forEach(inBothTrees(removeEntry));
      entriesById.delete(id);
    }
    for (const row of rows) {
      const entries = entriesOf(row);
      entries.forEach(inBothTrees(addEntry));
      entriesById.set(row.id, entries);
    }
    Object.values(trees).forEach(byType => byType.forEach(summarise));
  };

  return { tree, replace, entriesById };
};

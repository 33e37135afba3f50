import { wholePctUnder } from '../../domain/discount.js';
import { presentListingSummary } from '../figures/listingQuery.js';
import { createTable, freeSlot, takeSlot } from './entryTable.js';
import { toX, toY } from './grid.js';
import { packed } from './packedJson.js';
import { addSlot, createPyramid, removeSlot } from './tiles.js';

// Every bargain, in a pyramid for each ranking, and again for each property type.
export const createBargainIndex = () => {
  const entriesById = new Map();
  const tables = { average: createTable(), today: createTable() };
  const pyramids = { average: new Map(), today: new Map() };

  const pyramid = (ranking, type) => {
    if (!pyramids[ranking].has(type)) {
      pyramids[ranking].set(type, createPyramid(tables[ranking]));
    }
    return pyramids[ranking].get(type);
  };
  const inBothPyramids = (change, { ranking, type, slot }) => {
    change(pyramid(ranking), slot);
    change(pyramid(ranking, type), slot);
  };

  // A listing has an entry for each ranking in which it is a bargain.
  const add = row => {
    const listing = presentListingSummary(row);
    const { id, type, complexId, priceKrw, updatedAt, estimate } = listing;
    const backed = estimate?.verdict === 'below';
    const json = packed(listing);
    const nameJson = packed(row.complexName);
    const enter = (ranking, pct, tally) => {
      const entry = {
        json,
        id,
        pct,
        backed,
        priceKrw,
        complexId,
        nameJson,
        updatedAt,
        type,
        ranking,
        slot: 0,
      };
      entry.slot = takeSlot(tables[ranking], entry, {
        id,
        pct,
        priceKrw,
        x: toX(row.lng),
        y: toY(row.lat),
        areaCm2: row.areaCm2,
        floor: row.floor,
        tenantInPlace: row.tenantInPlace ?? 0,
        wholePct: wholePctUnder(priceKrw, tally),
      });
      inBothPyramids(addSlot, entry);
      return entry;
    };
    const average = {
      count: row.comparableCount,
      sumKrw: row.comparableSumKrw,
    };
    entriesById.set(
      id,
      [].concat(
        listing.bargain ? enter('average', listing.discountPct, average) : [],
        backed
          ? enter('today', estimate.underPct, {
              count: 1,
              sumKrw: estimate.priceKrw,
            })
          : [],
      ),
    );
  };

  const remove = id => {
    for (const entry of entriesById.get(id) ?? []) {
      inBothPyramids(removeSlot, entry);
      freeSlot(tables[entry.ranking], entry.slot);
    }
    entriesById.delete(id);
  };

  // Takes out the listings `ids`, and puts in `rows`, which are among them.
  const replace = (ids, rows) => {
    ids.forEach(remove);
    rows.forEach(add);
  };

  return { pyramid, replace, entriesById };
};

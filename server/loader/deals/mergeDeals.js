/* eslint-disable no-bitwise -- a deal's marks are bit flags */
// The rule that makes one list of a complex's deals out of overlapping files.
import { MARKS } from './packedDeals.js';

const CONTRACT = MARKS.newContract | MARKS.renewal;

// Zero for identical deals.
export const compareDeals = (a, b) =>
  a.day - b.day ||
  a.areaCm2 - b.areaCm2 ||
  a.price - b.price ||
  a.floor - b.floor ||
  (a.marks & CONTRACT) - (b.marks & CONTRACT);

export const hasMark = (deal, marks) => (deal.marks & marks) === marks;

// `identical` is sorted by load.
const mostInOneLoad = (identical, marks) => {
  let most = 0;
  let count = 0;
  identical.forEach((deal, index) => {
    count = deal.loadId === identical[index - 1]?.loadId ? count : 0;
    count += Number(hasMark(deal, marks));
    most = Math.max(most, count);
  });
  return most;
};

// Identical rows can be separate homes, so as many are kept as the fullest file
// shows. As many are cancelled as any file shows cancelled, so an older file
// cannot bring a sale back. Maxima do not depend on the order of the files.
const mergeIdentical = (identical, merged) => {
  const most = marks => mostInOneLoad(identical, marks);
  const count = most(0);
  const cancelled = most(MARKS.cancelled);
  const firstDirect = cancelled - most(MARKS.cancelled | MARKS.direct);
  const afterDirect = firstDirect + most(MARKS.direct);
  for (let index = 0; index < count; index++) {
    merged.push({
      ...identical[0],
      marks:
        (identical[0].marks & CONTRACT) |
        (index < cancelled ? MARKS.cancelled : 0) |
        (index >= firstDirect && index < afterDirect ? MARKS.direct : 0),
    });
  }
};

// Takes one complex's deals of one kind, from every load. Gives them by date.
export const mergeDeals = deals => {
  deals.sort((a, b) => compareDeals(a, b) || a.loadId - b.loadId);
  const merged = [];
  for (let start = 0, end = 1; start < deals.length; start = end++) {
    while (end < deals.length && !compareDeals(deals[start], deals[end])) {
      end++;
    }
    if (end - start === 1) {
      merged.push(deals[start]);
    } else {
      mergeIdentical(deals.slice(start, end), merged);
    }
  }
  return merged;
};

import TinyQueue from 'tinyqueue';
import { EAST_STEP, holds, overlaps } from './grid.js';
import { byBestEntry, byRank } from './quadtree.js';

// The best `limit` entries in a box, after the rank `after` if there is one.
// The queue holds nodes, and leaves read up to `at`, by the best left in each.
export const bestEntries = (root, { box, filter, after, limit }) => {
  const found = [];
  const queue = new TinyQueue([], byBestEntry);
  const offer = node => {
    if (overlaps(box, node) && filter.mayHold(node)) {
      queue.push({ key: node.key, best: node.best, node, at: 0 });
    }
  };
  const isWanted = entry =>
    holds(box, entry) &&
    filter.passes(entry) &&
    (!after || byRank(after, entry) < 0);

  offer(root);
  while (queue.length && found.length < limit) {
    const { best, node, at } = queue.pop();
    if (node.children) {
      node.children.forEach(offer);
      continue;
    }
    if (isWanted(best)) {
      found.push(best);
    }
    let next = at + 1;
    while (next < node.count && !isWanted(node.entries[next])) {
      next += 1;
    }
    if (next < node.count) {
      const entry = node.entries[next];
      queue.push({ key: entry.key, best: entry, node, at: next });
    }
  }
  return found;
};

const gap = (value, low, high) => Math.max(low - value, 0, value - high);

export const nearestEntries = (root, { x, y, filter, limit }) => {
  const found = [];
  const queue = new TinyQueue([], (a, b) => a.distance - b.distance);
  const offer = (item, dx, dy) =>
    queue.push({ ...item, distance: Math.hypot(dx * EAST_STEP, dy) });

  offer({ node: root }, 0, 0);
  while (queue.length && found.length < limit) {
    const nearest = queue.pop();
    if (nearest.entry) {
      found.push(nearest.entry);
      continue;
    }
    nearest.node.children
      ?.filter(filter.mayHold)
      .forEach(node =>
        offer(
          { node },
          gap(x, node.west, node.east),
          gap(y, node.south, node.north),
        ),
      );
    nearest.node.entries
      ?.filter(filter.passes)
      .forEach(entry => offer({ entry }, entry.x - x, entry.y - y));
  }
  return found;
};

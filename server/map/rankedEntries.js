import TinyQueue from 'tinyqueue';
import { EAST_STEP, holds, overlaps } from './grid.js';
import { byBestEntry, byRank } from './quadtree.js';

// The best `limit` entries in a box, after the rank `after` if there is one.
// The queue holds nodes, and leaves read up to `at`, by the best left in each.
export const bestEntries = (root, { box, filter, after, limit }) => {
  const found = [];
  const queue = new TinyQueue([], byBestEntry);
  const mayHelp = node => overlaps(box, node) && filter.mayHold(node);
  const isWanted = entry =>
    holds(box, entry) &&
    filter.passes(entry) &&
    (!after || byRank(after, entry) < 0);

  const readLeaf = (entries, at) => {
    if (isWanted(entries[at])) {
      found.push(entries[at]);
    }
    let next = at + 1;
    while (next < entries.length && !isWanted(entries[next])) {
      next += 1;
    }
    if (next < entries.length) {
      queue.push({
        key: entries[next].key,
        best: entries[next],
        entries,
        at: next,
      });
    }
  };

  // The child with the node's own best entry would leave the queue at once.
  const open = ({ best, children, entries, at = 0 }) => {
    if (!children) {
      readLeaf(entries, at);
      return;
    }
    for (const child of children) {
      if (!mayHelp(child)) {
        continue;
      }
      if (child.best === best) {
        open(child);
      } else {
        queue.push(child);
      }
    }
  };

  if (mayHelp(root)) {
    queue.push(root);
  }
  while (queue.length && found.length < limit) {
    open(queue.pop());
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

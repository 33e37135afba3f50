import { invalidInput } from '../http/errors.js';

export const bbox = {
  type: 'string',
  maxLength: 120,
  description: 'west,south,east,north',
};

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

// A map zoomed far out reports edges beyond the world's, so those are cut off.
export const readBbox = text => {
  const edges = text.split(',').map(edge => (edge.trim() ? Number(edge) : NaN));
  const [west, south, east, north] = edges;
  if (edges.length !== 4 || !(west <= east && south <= north)) {
    throw invalidInput({ bbox: 'Give four numbers: west,south,east,north' });
  }
  if (south > 90) {
    throw invalidInput({ bbox: 'Give each longitude before its latitude' });
  }
  return {
    west: clamp(west, 180),
    south: clamp(south, 90),
    east: clamp(east, 180),
    north: clamp(north, 90),
  };
};

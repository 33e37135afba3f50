import { inventComplexName, inventRoadName } from './inventedNames.js';

// `lines` is how many homes a building has on each floor.
const SHAPES = {
  apartment: {
    areas: [
      [59, 84],
      [59, 84, 114],
      [49, 59],
      [74, 84, 101],
      [84, 134],
    ],
    floors: [12, 25],
    buildings: [2, 6],
    lines: 4,
    priceShare: 1,
  },
  officetel: {
    areas: [[24], [22, 29], [29, 44]],
    floors: [10, 20],
    buildings: [1, 1],
    lines: 12,
    priceShare: 0.7,
  },
  villa: {
    areas: [[29, 44], [39, 59], [45], [52, 73]],
    floors: [3, 5],
    buildings: [1, 1],
    lines: 3,
    priceShare: 0.55,
  },
};

const SCATTER_DEGREES = 0.0042;

// `types` is picked from evenly, so repeat a type to make it common.
export const inventComplexes = (dice, dong, { count, types }) =>
  Array.from({ length: count }, (_, index) => {
    const type = dice.pick(types);
    const shape = SHAPES[type];
    const floors = dice.whole(...shape.floors);
    const buildings = dice.whole(...shape.buildings);
    const completionYear = dice.whole(1986, 2021);
    const newness = 1 + (completionYear - 2005) / 120;
    const scatter = () => dice.between(-SCATTER_DEGREES, SCATTER_DEGREES);
    return {
      dong,
      type,
      name: inventComplexName(dice, dong, type),
      // Spaced by index, so that no two share an address.
      mainLot: index * 7 + dice.whole(1, 7),
      subLot: type === 'villa' ? dice.whole(1, 60) : 0,
      road: `${inventRoadName(dice, dong)} ${index * 3 + dice.whole(1, 3)}`,
      lat: dong.lat + scatter(),
      lng: dong.lng + scatter(),
      areas: dice
        .pick(shape.areas)
        .map(area => (area * 100 + dice.whole(50, 99)) / 100),
      floors,
      buildings,
      lines: shape.lines,
      households: floors * buildings * shape.lines,
      completionYear,
      wonPerM2:
        dong.wonPerM2 * shape.priceShare * newness * dice.around(1, 0.07),
    };
  });

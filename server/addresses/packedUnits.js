// A building's units as one text, with a line for each area, so that a check
// in a complex of 9,000 homes parses only those of its size:
//
//   739800 ["101","201","1-2",335000000,"101","B01","1-5",217000000]
//
// Each unit is its 동, its 호, the file's own code for it, and its price.

const VALUES_PER_UNIT = 4;

export const packUnits = units => {
  const byArea = new Map();
  for (const { areaCm2, block, door, code, priceKrw } of units) {
    const values = byArea.get(areaCm2) ?? byArea.set(areaCm2, []).get(areaCm2);
    values.push(block, door, code, priceKrw);
  }
  return Array.from(
    byArea,
    ([areaCm2, values]) => `${areaCm2} ${JSON.stringify(values)}`,
  ).join('\n');
};

// The areas of rows of `assessedBuildings`, with their units still packed.
export const sizesIn = rows =>
  rows.flatMap(building =>
    building.units
      .split('\n')
      .map(line => ({ areaCm2: parseInt(line, 10), building, line })),
  );

export const unitsOf = sizes => {
  const units = [];
  for (const { areaCm2, building, line } of sizes) {
    const values = JSON.parse(line.slice(line.indexOf(' ')));
    for (let at = 0; at < values.length; at += VALUES_PER_UNIT) {
      units.push({
        building,
        areaCm2,
        block: values[at],
        door: values[at + 1],
        code: values[at + 2],
        priceKrw: values[at + 3],
      });
    }
  }
  return units;
};

// What a tenant tells a unit by. It stays the same from year to year.
export const unitKeyOf = ({ building, block, door }) =>
  `${building.name}/${block}/${door}`;

// Where two files price one unit differently, the lower is the safe one.
export const withoutRepeats = (units, keyOf) => {
  const lowest = new Map();
  for (const unit of units) {
    const key = keyOf(unit);
    if (!(lowest.get(key)?.priceKrw <= unit.priceKrw)) {
      lowest.set(key, unit);
    }
  }
  return [...lowest.values()];
};

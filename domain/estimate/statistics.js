export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanOf = (items, valueOf, weightOf = () => 1) =>
  sumOf(items, item => weightOf(item) * valueOf(item)) / sumOf(items, weightOf);

export const medianOf = (items, valueOf, weightOf = () => 1) => {
  let remaining = sumOf(items, weightOf) / 2;
  return valueOf(
    [...items]
      .sort((a, b) => valueOf(a) - valueOf(b))
      .find(item => (remaining -= weightOf(item)) <= 0),
  );
};

export const groupsOf = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return [...groups.values()];
};

import { withinBounds } from './cacheBounds';

const answer = (kind, dataUpdatedAt, data = 'rows') => ({
  queryKey: [kind, dataUpdatedAt],
  state: { data, dataUpdatedAt },
});

test('many map views do not push out an older list', () => {
  const views = Array.from({ length: 100 }, (_, index) =>
    answer('map', index + 1),
  );
  const kept = withinBounds([answer('filters', 0), ...views]).map(
    query => query.queryKey,
  );
  expect(kept).toHaveLength(13);
  expect([kept[0], kept.at(-1)]).toEqual([
    ['map', 100],
    ['filters', 0],
  ]);
});

test('an answer too large to store leaves room for the rest', () => {
  const kept = withinBounds([
    answer('backdrop', 2, 'x'.repeat(700_000)),
    answer('filters', 1),
  ]);
  expect(kept.map(query => query.queryKey[0])).toEqual(['filters']);
});

test('a long list keeps its first pages', () => {
  const [{ state }] = withinBounds([
    answer('deals', 1, {
      pages: [1, 2, 3, 4],
      pageParams: [null, 'b', 'c', 'd'],
    }),
  ]);
  expect(state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

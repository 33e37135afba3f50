// Android reads a stored value through a 2 MB window, and Hangul takes 3 bytes.
const MAX_CHARACTERS = 600_000;
// So that panning the map cannot push every other list out.
const MAX_PER_KIND = 12;
const MAX_PAGES = 3;

const firstPages = data =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PAGES),
      }
    : data;

// An answer whose reload failed is still the last one seen.
const asLastSeen = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    data: firstPages(state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

export const newestFirst = queries =>
  [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

// The newest answers that fit on the phone. A query's kind is its key's first part.
export const withinBounds = queries => {
  const kept = [];
  let room = MAX_CHARACTERS;
  for (const query of newestFirst(queries).map(asLastSeen)) {
    const sameKind = kept.filter(
      ({ queryKey }) => queryKey[0] === query.queryKey[0],
    );
    const size =
      sameKind.length < MAX_PER_KIND ? JSON.stringify(query).length : Infinity;
    if (size <= room) {
      kept.push(query);
      room -= size;
    }
  }
  return kept;
};

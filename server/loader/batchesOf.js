// Runs of items whose sizes add up to about `limit`.
export function* batchesOf(items, sizeOf, limit) {
  let batch = [];
  let size = 0;
  for (const item of items) {
    batch.push(item);
    size += sizeOf(item);
    if (size >= limit) {
      yield batch;
      batch = [];
      size = 0;
    }
  }
  if (batch.length) {
    yield batch;
  }
}

/** Groups `items` into non-empty arrays of at most `batchSize`, reading only as they are consumed. */
export async function* createBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

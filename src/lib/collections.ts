export function splitIntoBatches<T>(items: readonly T[], batchSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Keeps one item per key, in order of first appearance. */
export function removeDuplicates<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** Orders by UTF-16 code unit, which is chronological for dates and months. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

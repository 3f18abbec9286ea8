export type Group<T> = [T, ...T[]];

/** Groups keep the order of their first item. */
export function groupItems<T>(items: readonly T[], getKey: (item: T) => string): Group<T>[] {
  const groups = new Map<string, Group<T>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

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

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

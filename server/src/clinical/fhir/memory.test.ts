import { expect, test } from 'vitest';
import { assertFitsInHeap } from './memory.ts';

const HEAP_LIMIT_BYTES = 150_000_000;

function createJson(item, itemCount) {
  return Buffer.from(JSON.stringify(Array(itemCount).fill(item)));
}

test('accepts a file that fits in the heap', () => {
  const bytes = createJson({ text: 'a'.repeat(1_000) }, 1_000);
  expect(() => assertFitsInHeap(bytes, HEAP_LIMIT_BYTES)).not.toThrow();
});

test('refuses a file that is too long, and names the option that raises the limit', () => {
  const bytes = createJson({ text: 'a'.repeat(1_000) }, 12_000);
  expect(() => assertFitsInHeap(bytes, HEAP_LIMIT_BYTES)).toThrow('--max-old-space-size=');
});

test('refuses a short file of too many objects', () => {
  expect(() => assertFitsInHeap(createJson({}, 300_000), HEAP_LIMIT_BYTES)).toThrow('Split');
});

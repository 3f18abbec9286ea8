import { getHeapStatistics } from 'node:v8';
import { OperatorError } from '../../operatorError.ts';

// Upper bounds of the heap use: the text with its copies, and each object with its validated copy.
const HEAP_BYTES_PER_FILE_BYTE = 5;
const HEAP_BYTES_PER_OBJECT = 200;
const BASE_HEAP_BYTES = 100_000_000;
const OPENING_BRACE = 0x7b;

function estimateHeapBytes(bytes: Buffer): number {
  let objectCount = 0;
  for (let offset = 0; offset < bytes.length; offset += 1) {
    if (bytes[offset] === OPENING_BRACE) objectCount += 1;
  }
  return (
    BASE_HEAP_BYTES + bytes.length * HEAP_BYTES_PER_FILE_BYTE + objectCount * HEAP_BYTES_PER_OBJECT
  );
}

/** FHIR JSON is parsed whole, and an exhausted heap aborts the process without a catchable error. */
export function assertFitsInHeap(
  bytes: Buffer,
  heapLimitBytes = getHeapStatistics().heap_size_limit,
): void {
  const heapBytes = estimateHeapBytes(bytes);
  if (heapBytes <= heapLimitBytes) return;
  const megabytes = Math.ceil(heapBytes / 1_000_000);
  throw new OperatorError(
    `This FHIR file needs up to ${megabytes} MB of memory, and the Node.js heap limit is ` +
      `${Math.floor(heapLimitBytes / 1_000_000)} MB. Split the file, or on a machine with that much ` +
      `free memory set NODE_OPTIONS=--max-old-space-size=${megabytes}.`,
  );
}

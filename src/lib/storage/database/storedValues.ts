import type { KeyValueStorage } from '../../../platform/services';
import { splitIntoBatches } from '../../collections';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000;
// SQLite before 3.32, which Android 11 and earlier have, binds at most 999 variables.
const MAX_KEYS_PER_REMOVAL = 500;
const CHUNK_HEADER_PATTERN = /^chunks:(\d{1,4})$/;

/** A text of any length. A long one is a `chunks:N` header plus N entries under `chunkKeys`. */
export interface StoredValue {
  text: string | null;
  chunkKeys: string[];
}

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

/** The storage entries that hold `text` under `key`. */
export function encodeValue(key: string, text: string): Record<string, string> {
  if (text.length <= MAX_CHUNK_LENGTH) return { [key]: text };
  const chunks = splitIntoChunks(text);
  const entries = { [key]: `chunks:${chunks.length}` };
  listChunkKeys(key, chunks.length).forEach((chunkKey, index) => {
    entries[chunkKey] = chunks[index] ?? '';
  });
  return entries;
}

export async function readValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, StoredValue>> {
  const entries = await storage.getMany(keys);
  const values = new Map<string, StoredValue>();
  for (const key of keys) {
    const text = entries[key] ?? null;
    const header = CHUNK_HEADER_PATTERN.exec(text ?? '');
    if (header) {
      const chunkKeys = listChunkKeys(key, Number(header[1]));
      const chunks = await storage.getMany(chunkKeys);
      values.set(key, { text: chunkKeys.map((chunkKey) => chunks[chunkKey]).join(''), chunkKeys });
    } else {
      values.set(key, { text, chunkKeys: [] });
    }
  }
  return values;
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_REMOVAL)) await storage.removeMany(batch);
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter((key) => key.startsWith(prefix)),
  );
}

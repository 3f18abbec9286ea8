import { readFile, stat } from 'node:fs/promises';
import Encoding from 'encoding-japanese';
import iconv from 'iconv-lite';
import { readCsv } from '../csv/readCsv.ts';
import { assertFitsInHeap } from '../fhir/memory.ts';
import { readFhir } from '../fhir/readFhir.ts';
import { OperatorError } from '../../operatorError.ts';
import type { Source, SourceOptions } from './sourceRows.ts';

const MAX_FILE_MEGABYTES = 200;
const CHUNK_BYTES = 64 * 1024;
// Without a byte order mark, ASCII text in UTF-16 is also valid UTF-8: every other byte is NUL.
const UTF16_AS_UTF8_PATTERN = /(?:[^\0]\0){4}/;

function rethrowFileError(error: Error): never {
  throw new OperatorError(`Cannot read the file: ${error.message}`, { cause: error });
}

async function readBytes(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath).catch(rethrowFileError);
  if (!stats.isFile()) throw new OperatorError(`${filePath} is not a file.`);
  if (stats.size === 0) throw new OperatorError(`${filePath} is empty.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new OperatorError(`${filePath} is larger than ${MAX_FILE_MEGABYTES} MB. Split it.`);
  }
  return readFile(filePath).catch(rethrowFileError);
}

function* decodeChunks(bytes: Buffer, encoding: string): Generator<string> {
  const decoder = iconv.getDecoder(encoding);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield decoder.write(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  yield decoder.end() ?? '';
}

/** Reads a CSV or FHIR JSON file. The content tells which, whatever the file's extension. */
export async function openSource(filePath: string, options: SourceOptions): Promise<Source> {
  const bytes = await readBytes(filePath);
  // Without this list of candidates, half-width kana in Shift_JIS are detected as EUC-JP.
  const encoding = Encoding.detect(bytes, ['UTF8', 'SJIS', 'UTF16']);
  if (!encoding) {
    throw new OperatorError(
      `${filePath} is not text in UTF-8, Shift_JIS or UTF-16. In Excel, save it as "CSV UTF-8".`,
    );
  }
  const firstChunk = iconv.decode(bytes.subarray(0, CHUNK_BYTES), encoding);
  if (UTF16_AS_UTF8_PATTERN.test(firstChunk)) {
    throw new OperatorError(
      `${filePath} is UTF-16 without a byte order mark. Save it as UTF-8, or with the mark.`,
    );
  }
  const isJson = /^\s*(\{|\[\s*\{)/.test(firstChunk);
  if (!isJson) return readCsv(firstChunk, decodeChunks(bytes, encoding), options);
  assertFitsInHeap(bytes);
  return readFhir(iconv.decode(bytes, encoding), options);
}

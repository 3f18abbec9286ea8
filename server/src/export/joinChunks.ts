const MIN_CHUNK_LENGTH = 32 * 1024;

/** Joins small pieces of text, because a write per record costs more than producing the record. */
export async function* joinChunks(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let chunk = '';
  for await (const piece of pieces) {
    chunk += piece;
    if (chunk.length < MIN_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

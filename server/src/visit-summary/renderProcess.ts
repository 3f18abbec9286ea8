import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { VisitSummary } from './schema.ts';

const RENDER_TIMEOUT_MS = 60_000;
const MAX_PDF_BYTES = 20_000_000;

const { dir: directory, ext: extension } = path.parse(fileURLToPath(import.meta.url));
// The server also runs from its TypeScript source, which Node 20 needs a loader for.
const LOADER_ARGUMENTS = extension === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Renders in a child process. In the server's own process, pdfkit and the fonts would block the
 * event loop and keep 40 MB or more resident after the first request.
 */
export async function renderInChildProcess(summary: VisitSummary): Promise<Buffer> {
  const execution = promisify(execFile)(
    process.execPath,
    [...LOADER_ARGUMENTS, path.join('pdf', `main${extension}`)],
    { cwd: directory, encoding: 'buffer', maxBuffer: MAX_PDF_BYTES, timeout: RENDER_TIMEOUT_MS },
  );
  // A write fails only if the child has exited, which `execution` reports.
  execution.child.stdin?.on('error', () => undefined).end(JSON.stringify(summary));
  return (await execution).stdout;
}

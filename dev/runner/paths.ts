import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.output');

export function readProjectFile(file: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './setupError';

// The headless shell starts no browser interface for each test, which saves much of a test's time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const pathsOnSearchPath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return [...pathsOnSearchPath, ...MACOS_PATHS];
}

export function findChromium(): string {
  const executablePath = listCandidatePaths().find(existsSync);
  if (executablePath) return executablePath;
  throw new SetupError(
    'Chromium was not found.',
    'Install Chromium (sudo apt install chromium) or Google Chrome, or set CHROMIUM_PATH to its executable.',
  );
}

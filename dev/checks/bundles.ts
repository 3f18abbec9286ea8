import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../runner/paths';
import { runCheck } from './runCheck';

const MAX_BYTECODE_MB = 5.5;
const BYTES_PER_MB = 1_000_000;
const RELEASE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'release');
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|^server\/(?!src\/domain\/)|^src\/.*\.test\./;
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs the two steps that Gradle and Xcode run for a release, with their flags. */
function buildRelease(platform: string): { bytecodePath: string; sourceMapPath: string } {
  const bundlePath = path.join(RELEASE_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(RELEASE_DIRECTORY, `${platform}.hbc`);
  const options = { cwd: PROJECT_DIRECTORY, stdio: 'inherit' } as const;
  execFileSync(
    'npx',
    [
      ...['react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ],
    options,
  );
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    options,
  );
  return { bytecodePath, sourceMapPath };
}

function listReleaseProblems(platform: string): string[] {
  const { bytecodePath, sourceMapPath } = buildRelease(platform);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const problems = sources
    .map((source) => path.relative(PROJECT_DIRECTORY, source))
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);

  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB)
    problems.push(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  return problems;
}

mkdirSync(RELEASE_DIRECTORY, { recursive: true });
void runCheck('Release bundles', () => ['android', 'ios'].flatMap(listReleaseProblems));

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../runner/paths';
import { runCheck } from './runCheck';

const GENERATED_FILES = [
  'server/openapi.json',
  'src/api/schema.ts',
  'src/assets/about.generated.json',
];

function readProjectFile(file: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
}

void runCheck('Generated files', () => {
  const previousContents = GENERATED_FILES.map(readProjectFile);
  execFileSync('npm', ['run', 'generate'], { cwd: PROJECT_DIRECTORY });
  return GENERATED_FILES.filter(
    (file, index) => readProjectFile(file) !== previousContents[index],
  ).map((file) => `${file} was outdated. It has been regenerated; commit it.`);
});

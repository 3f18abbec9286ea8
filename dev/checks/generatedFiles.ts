import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY, readProjectFile } from '../runner/paths';
import { runCheck } from './runCheck';

const GENERATED_FILES = [
  'server/openapi.json',
  'src/api/schema.ts',
  'src/assets/about.generated.json',
];

void runCheck('Generated files', () => {
  const previousContents = GENERATED_FILES.map(readProjectFile);
  execFileSync('npm', ['run', 'generate'], { cwd: PROJECT_DIRECTORY });
  return GENERATED_FILES.filter(
    (file, index) => readProjectFile(file) !== previousContents[index],
  ).map((file) => `${file} was outdated. It has been regenerated; commit it.`);
});

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../runner/paths';
import { runCheck } from './runCheck';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  project: Record<Platform, unknown>;
  dependencies: Partial<Record<string, { platforms: Record<Platform, unknown> }>>;
}

const PLATFORMS: Platform[] = ['android', 'ios'];
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
  return platform === 'ios'
    ? readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
    : existsSync(path.join(directory, 'android/build.gradle'));
}

function listAutolinkingProblems(config: AutolinkingConfig, platform: Platform): string[] {
  if (!config.project[platform]) return [`Autolinking finds no ${platform} project`];
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native' && hasNativeCode(name, platform))
    .filter((name) => !config.dependencies[name]?.platforms[platform])
    .map((name) => `${name} has ${platform} code that is not linked`);
}

function listCodegenProblems(platform: Platform): string[] {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory],
    { cwd: PROJECT_DIRECTORY },
  );
  return existsSync(outputDirectory) ? [] : [`Codegen wrote nothing for ${platform}`];
}

void runCheck('Autolinking and codegen', () => {
  const output = execFileSync('npx', ['react-native', 'config'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  const config = JSON.parse(output) as AutolinkingConfig;
  return PLATFORMS.flatMap((platform) => [
    ...listAutolinkingProblems(config, platform),
    ...listCodegenProblems(platform),
  ]);
});

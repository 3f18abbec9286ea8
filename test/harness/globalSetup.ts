import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { APP_ENTRY, buildProductionBundle, getBundleUrl } from '../../dev/runner/bundler';
import { checkDatabaseServer } from '../../dev/runner/database';
import { fetchBundle } from '../../dev/runner/previewServer';
import { checkServerPackages } from '../../dev/runner/serverProcess';
import { BUNDLE_DIRECTORY } from './environment';

async function copyBundle(previewUrl: string): Promise<void> {
  const isProduction = process.env.PREVIEW_BUNDLE !== 'development';
  const urlsByFileName = { 'app.js': getBundleUrl(APP_ENTRY, isProduction), 'app.css': '/app.css' };
  for (const [fileName, url] of Object.entries(urlsByFileName)) {
    await writeFile(path.join(BUNDLE_DIRECTORY, fileName), await fetchBundle(previewUrl, url));
  }
}

/** Prepares the one bundle that all workers serve, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  checkServerPackages();
  await checkDatabaseServer();
  await mkdir(BUNDLE_DIRECTORY, { recursive: true });
  const previewUrl = process.env.PREVIEW_URL;
  await (previewUrl ? copyBundle(previewUrl) : buildProductionBundle(BUNDLE_DIRECTORY));
  return () => rm(BUNDLE_DIRECTORY, { recursive: true });
}

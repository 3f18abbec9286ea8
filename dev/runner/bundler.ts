import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { Router } from 'express';
import { createConnectMiddleware, runBuild } from 'metro';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './paths';

type MetroConfig = ReturnType<typeof getDefaultConfig>;

export const APP_ENTRY = 'dev/preview/index';
const PANEL_ENTRY = 'dev/preview/panel/index';

function createMetroConfig(): MetroConfig {
  return mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    watchFolders: [PROJECT_DIRECTORY],
    cacheStores: ({ FileStore }) => [
      new FileStore({ root: path.join(OUTPUT_DIRECTORY, 'metro-cache') }),
    ],
    reporter: { update: () => {} },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: [/[\\/]server[\\/]node_modules([\\/]|$)/, /[\\/]\.output([\\/]|$)/],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          // Without this, Metro selects the libraries' *.native.js files.
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
}

/** On a phone NativeWind compiles global.css into the bundle; a browser needs it as CSS. */
async function compileStylesheet(): Promise<string> {
  const inputPath = path.join(PROJECT_DIRECTORY, 'global.css');
  const tailwind = tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js'));
  const { css } = await postcss([tailwind]).process(await readFile(inputPath), { from: inputPath });
  return css;
}

export function getBundleUrl(entry: string, isProduction = false): string {
  return `/${entry}.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
}

/** Serves app.js, app.css and panel.js, each rebuilt from the current source on request. */
export async function startBundler(): Promise<Router> {
  const { middleware } = await createConnectMiddleware(createMetroConfig(), { watch: true });
  return Router()
    .get('/app.js', (_request, response) => response.redirect(getBundleUrl(APP_ENTRY)))
    .get('/panel.js', (_request, response) => response.redirect(getBundleUrl(PANEL_ENTRY)))
    .get('/app.css', async (_request, response) => {
      response.type('css').send(await compileStylesheet());
    })
    .use(middleware);
}

/** Writes app.js and app.css to `outputDirectory`, optimized as in a release. */
export async function buildProductionBundle(outputDirectory: string): Promise<void> {
  const { code } = await runBuild(createMetroConfig(), {
    entry: `${APP_ENTRY}.tsx`,
    platform: 'web',
    dev: false,
    minify: true,
  });
  await writeFile(path.join(outputDirectory, 'app.js'), code);
  await writeFile(path.join(outputDirectory, 'app.css'), await compileStylesheet());
}

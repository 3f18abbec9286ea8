import { Router } from 'express';
import { parseArgs } from 'node:util';

import { seedDemoOnce, type Demo } from './demo/seedDemoOnce';
import type { PanelData } from './preview/panel/usePanelData';
import { startBackend, type Backend } from './runner/backend';
import { startBundler } from './runner/bundler';
import { dropDatabase } from './runner/database';
import type { Mail } from './runner/mailbox';
import { getFreePortSetting } from './runner/ports';
import { fetchBundle, startPreviewServer } from './runner/previewServer';
import { SetupError } from './runner/setupError';

const DATABASE_NAME = 'ayumi_dev';
const PANEL_MAIL_COUNT = 5;

function printCode({ recipient, code }: Mail): void {
  if (code) console.log(`Mail to ${recipient}: code ${code}`);
}

function printAddresses(previewUrl: string, apiUrl: string, demo: Demo): void {
  console.log(`
  Ayumi is running. Ctrl-C stops it.

  Preview and mailbox   ${previewUrl}
  API                   ${apiUrl}
  Demo account          ${demo.email} (the sign-in code appears in the mailbox and here)
  Spare link code       ${demo.spareLinkCode}
`);
}

function createPanelRouter({ mailbox }: Backend, demo: Demo): Router {
  return Router().get('/panel-data', (_request, response) => {
    const panelData: PanelData = { demo, mails: mailbox.listMail().slice(0, PANEL_MAIL_COUNT) };
    response.json(panelData);
  });
}

/** Resolves with the exit status once the developer interrupts the runner or the API ends. */
function waitForEnd(backend: Backend): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    void backend.api.exited.then(() => resolve(1));
  });
}

async function startPreview(backend: Backend, port: number, demo: Demo): Promise<string> {
  const handlers = [createPanelRouter(backend, demo), await startBundler()];
  const { url } = await startPreviewServer({ port, apiUrl: backend.api.url, handlers });
  console.log('Bundling the preview (the first run takes about a minute)...');
  for (const fileName of ['app.js', 'app.css', 'panel.js']) {
    // The runner outlives a source error: the next reload bundles again.
    await fetchBundle(url, fileName).catch((error: Error) => console.error(error.message));
  }
  return url;
}

async function runDevelopmentServers(): Promise<never> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const apiPort = await getFreePortSetting('API_PORT', 3000);
  const previewPort = await getFreePortSetting('PREVIEW_PORT', 8090);
  if (flags.reset) await dropDatabase(DATABASE_NAME);

  console.log('Starting the API...');
  let isReady = false;
  const backend = await startBackend({
    databaseName: DATABASE_NAME,
    apiPort,
    onMail: (mail) => isReady && printCode(mail),
  });
  const demo = await seedDemoOnce(backend);
  printAddresses(await startPreview(backend, previewPort, demo), backend.api.url, demo);
  isReady = true;

  const exitStatus = await waitForEnd(backend);
  await backend.stop();
  process.exit(exitStatus);
}

runDevelopmentServers().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `\n${error.message}` : error);
  process.exit(1);
});

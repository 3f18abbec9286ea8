import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import express from 'express';

import { HANA_PATIENT, SPARE_PATIENT } from '../../dev/demo/patients';
import { seedPatient } from '../../dev/demo/seedClinical';
import type { Backend } from '../../dev/runner/backend';
import { startPreviewServer } from '../../dev/runner/previewServer';
import type { Environment } from '../../dev/runner/serverProcess';
import { startTestBackend } from '../support/startTestBackend';
import { createTranslator, type Translate } from '../support/translator';
import { createAccount, createDemoAccount, type Account, type DemoAccount } from './accounts';
import { BUNDLE_DIRECTORY, TODAY } from './environment';
import { Phone, type PhoneSettings } from './phone';

const START_TIMEOUT_MS = 180_000;
// Chromium logs every response with an error status, including those that the app handles.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

interface WorkerFixtures {
  serverEnvironment: Environment;
  backend: Backend;
  previewUrl: string;
  /** Seeds on first use. A worker's demo accounts share the code, so a test must not revoke it. */
  getHanaLinkCode(): Promise<string>;
}

interface TestFixtures extends PhoneSettings {
  /** An error of the page that is not removed from this list fails the test. */
  consoleErrors: string[];
  phone: Phone;
  secondPhone: Phone;
  account: Account;
  demoAccount: DemoAccount;
  /** The code of a new patient with test results, prescriptions and care wishes. */
  linkCode: string;
  t: Translate;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isError = message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text());
    if (isError) errors.push(message.text());
  });
}

async function startPhone(page: Page, backend: Backend, settings: PhoneSettings): Promise<Phone> {
  const phone = new Phone(page, backend);
  await phone.start(settings);
  return phone;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnvironment: [{}, { option: true, scope: 'worker' }],
  backend: [
    async ({ serverEnvironment }, use) => {
      const backend = await startTestBackend(serverEnvironment);
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
  previewUrl: [
    async ({ backend }, use) => {
      const handlers = [express.static(BUNDLE_DIRECTORY)];
      const server = await startPreviewServer({ port: 0, apiUrl: backend.api.url, handlers });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  getHanaLinkCode: [
    async ({ backend }, use) => {
      let linkCode: Promise<string> | undefined;
      await use(() => (linkCode ??= seedPatient(backend, HANA_PATIENT, TODAY)));
    },
    { scope: 'worker' },
  ],

  language: ['ja', { option: true }],
  preferences: [{}, { option: true }],
  baseURL: async ({ previewUrl }, use) => use(previewUrl),
  consoleErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser console').toEqual([]);
  },
  phone: async ({ page, backend, language, preferences, consoleErrors }, use) => {
    collectErrors(page.context(), consoleErrors);
    await use(await startPhone(page, backend, { language, preferences }));
    // The mailbox outlives the test, and an outage must not.
    backend.mailbox.setAccepting(true);
  },
  secondPhone: async ({ browser, backend, language, preferences, consoleErrors }, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await use(await startPhone(await context.newPage(), backend, { language, preferences }));
    await context.close();
  },
  account: async ({ backend }, use) => use(await createAccount(backend)),
  demoAccount: async ({ backend, getHanaLinkCode }, use) =>
    use(await createDemoAccount(backend, await getHanaLinkCode())),
  linkCode: async ({ backend }, use) => use(await seedPatient(backend, SPARE_PATIENT, TODAY)),
  t: async ({ language }, use) => use(createTranslator(language)),
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { Backend } from '../../dev/runner/backend';
import { OUTPUT_DIRECTORY } from '../../dev/runner/paths';
import type { Language } from '../../src/i18n/resources';
import type { Translate } from '../support/translator';
import { createAccount, createDemoAccount, type Account, type DemoAccount } from './accounts';
import { captureStableFrame, saveScreenshots } from './capture';
import { test } from './fixtures';
import type { Phone } from './phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const BASE_VARIANT = { name: 'ja', options: {} };
const FILLED_VARIANTS = [
  BASE_VARIANT,
  { name: 'en', options: { language: 'en' } },
  { name: 'dark', options: { preferences: { colorScheme: 'dark' } } },
  {
    name: 'large',
    options: { viewport: { width: 320, height: 640 }, preferences: { textScale: 2 } },
  },
] as const;

export interface ScenarioContext {
  page: Page;
  phone: Phone;
  backend: Backend;
  consoleErrors: string[];
  language: Language;
  t: Translate;
  createAccount(name?: string): Promise<Account>;
  createDemoAccount(): Promise<DemoAccount>;
}

interface Scenario {
  /** The base of the file names, such as `list-empty`. */
  name: string;
  /** A filled screen is also captured in English, in dark, and 320 wide with 200% text. */
  isFilled?: boolean;
  /** Launches the app, opens the screen, and waits until the intended state is visible. */
  setUp(context: ScenarioContext): Promise<void>;
}

const scenarioTest = test.extend<{ scenarioContext: ScenarioContext }>({
  reducedMotion: 'reduce',
  scenarioContext: async (
    { page, phone, backend, consoleErrors, language, t, getHanaLinkCode },
    use,
  ) =>
    use({
      page,
      phone,
      backend,
      consoleErrors,
      language,
      t,
      createAccount: (name) => createAccount(backend, name),
      createDemoAccount: async () => createDemoAccount(backend, await getHanaLinkCode()),
    }),
});

async function listViolations(page: Page): Promise<string[]> {
  await captureStableFrame(page, 'css');
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

/** Declares the screenshots and the accessibility scan of each scenario. */
export function defineScenarios(area: string, scenarios: Scenario[]): void {
  for (const { name, isFilled, setUp } of scenarios) {
    scenarioTest(`${area}/${name} has no violation @accessibility`, async ({ scenarioContext }) => {
      await setUp(scenarioContext);
      expect(await listViolations(scenarioContext.page)).toEqual([]);
    });

    for (const variant of isFilled ? FILLED_VARIANTS : [BASE_VARIANT]) {
      const baseName = `${area}/${name}.${variant.name}`;
      scenarioTest.describe(() => {
        scenarioTest.use(variant.options);
        scenarioTest(`${baseName} @screenshot`, async ({ scenarioContext }) => {
          await setUp(scenarioContext);
          await saveScreenshots(
            scenarioContext.page,
            path.join(OUTPUT_DIRECTORY, 'screenshots', baseName),
          );
        });
      });
    }
  }
}

import type { Page } from '@playwright/test';

import { defineScenarios, expect, type ScenarioContext } from '../harness';
import { getButton, getVisibleText } from '../harness/steps/controls';

/** From now on, each storage read of a key that contains `keyPart` stays pending or rejects. */
async function interceptReads(page: Page, keyPart: string, outcome: 'pending' | 'rejected') {
  await page.evaluate(
    (options) => {
      const { storage } = window.device;
      const { getMany } = storage;
      storage.getMany = async (keys) => {
        if (!keys.some((key) => key.includes(options.keyPart))) return getMany(keys);
        if (options.outcome === 'rejected') throw new Error('disk I/O error');
        return new Promise(() => {});
      };
    },
    { keyPart, outcome },
  );
}

/** Leaves the account's records in the storage and none in the app's caches. */
async function syncAndCloseApp({ page, phone, t, createDemoAccount }: ScenarioContext) {
  await phone.launchApp(await createDemoAccount());
  await expect(getVisibleText(page, t('home:activity.pointsToday'))).toBeVisible();
  await phone.closeApp();
}

defineScenarios('app', [
  {
    name: 'loading',
    async setUp(context) {
      const { page, phone, t } = context;
      await syncAndCloseApp(context);
      await interceptReads(page, 'vitals', 'pending');
      await phone.launchApp();
      await expect(page.getByRole('progressbar', { name: t('loading') }).first()).toBeVisible();
    },
  },
  {
    name: 'read-error',
    isFilled: true,
    async setUp(context) {
      const { page, phone, t } = context;
      await syncAndCloseApp(context);
      await interceptReads(page, 'checks', 'rejected');
      await phone.launchApp();
      await page.getByRole('tab', { name: t('tabs.Checks') }).click();
      await expect(getButton(page, t('actions.retry')).first()).toBeVisible();
    },
  },
  {
    name: 'crash',
    isFilled: true,
    async setUp({ page, phone, t, consoleErrors, createAccount }) {
      await phone.launchApp(await createAccount());
      await expect(page.getByText(t('home:activity.firstHint'))).toBeVisible();
      // Every screen reads the clock while it renders.
      const restoreClock = await page.evaluateHandle(() => {
        const { clock } = window.device;
        const { getTime } = clock;
        clock.getTime = () => new Date(Number.NaN);
        return () => void (clock.getTime = getTime);
      });
      await phone.enterForeground();
      await expect(getButton(page, t('crash.restart'))).toBeVisible();
      // Otherwise the tabs that preload later would fail too, after the list is cleared.
      await restoreClock.evaluate((restore) => restore());
      consoleErrors.length = 0;
    },
  },
]);

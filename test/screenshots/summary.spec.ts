import path from 'node:path';

import { seedPatient } from '../../dev/demo/seedClinical';
import { OUTPUT_DIRECTORY } from '../../dev/runner/paths';
import { defineScenarios, expect, test, TODAY, type ScenarioContext } from '../harness';
import { LONG_NAME, LONG_PATIENT } from '../harness/longTexts';
import {
  downloadSummary,
  openClinicalTab,
  openHanaClinical,
  openLinkedClinical,
  openVisitSummary,
  updateSelfProfile,
} from '../harness/steps/clinical';

async function openDemo(context: ScenarioContext) {
  await openHanaClinical(context, await context.createDemoAccount());
  await openVisitSummary(context.page, context.t);
}

async function openShareDialog({ page, t }: ScenarioContext) {
  await page.getByRole('button', { name: t('summary:share.open') }).click();
  await expect(page.getByText(t('summary:share.language'))).toBeVisible();
}

defineScenarios('summary', [
  { name: 'filled', isFilled: true, setUp: openDemo },
  {
    name: 'empty',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openClinicalTab(page, t);
      await openVisitSummary(page, t);
    },
  },
  {
    name: 'long',
    async setUp(context) {
      const account = await context.createDemoAccount();
      await updateSelfProfile(account, { name: LONG_NAME });
      const code = await seedPatient(context.backend, LONG_PATIENT, TODAY);
      await openLinkedClinical(context, account, code);
      await openVisitSummary(context.page, context.t);
    },
  },
  {
    name: 'share',
    isFilled: true,
    async setUp(context) {
      await openDemo(context);
      await openShareDialog(context);
    },
  },
  {
    name: 'share-offline',
    async setUp(context) {
      await openDemo(context);
      await context.phone.setAirplaneMode(true);
      await openShareDialog(context);
    },
  },
]);

function getPdfPath(name: string) {
  return path.join(OUTPUT_DIRECTORY, 'screenshots', 'summary', `${name}.pdf`);
}

test('summary/pdf @screenshot', async ({ page, phone, t, demoAccount }) => {
  await openHanaClinical({ page, phone, t }, demoAccount);
  await openVisitSummary(page, t);
  await page.getByRole('switch').click();
  for (const language of ['ja', 'en'] as const) {
    await (await downloadSummary(page, t, language)).saveAs(getPdfPath(`filled.${language}`));
  }
});

test('summary/pdf-long @screenshot', async ({ page, phone, t, backend, demoAccount }) => {
  await updateSelfProfile(demoAccount, { name: LONG_NAME });
  const code = await seedPatient(backend, LONG_PATIENT, TODAY);
  await openLinkedClinical({ page, phone, t }, demoAccount, code);
  await openVisitSummary(page, t);
  await page.getByRole('switch').click();
  await page.getByRole('tab', { name: t('summary:periodDays', { count: 90 }) }).click();
  for (const language of ['ja', 'en'] as const) {
    await (await downloadSummary(page, t, language)).saveAs(getPdfPath(`long.${language}`));
  }
});

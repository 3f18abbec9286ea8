import { readFile } from 'node:fs/promises';

import { expect, test } from '../harness';
import {
  downloadSummary,
  openClinicalTab,
  openHanaClinical,
  openLinkedClinical,
  openVisitSummary,
} from '../harness/steps/clinical';
import { getButton, getVisibleText, submitForm } from '../harness/steps/controls';
import { fillBloodPressure, openVitalForm } from '../harness/steps/vitals';

for (const language of ['ja', 'en'] as const) {
  test(`the server accepts a full summary in ${language} and returns a PDF`, async ({
    page,
    phone,
    t,
    demoAccount,
  }) => {
    await openHanaClinical({ page, phone, t }, demoAccount);
    await openVisitSummary(page, t);
    await page.getByRole('switch').click();
    const download = await downloadSummary(page, t, language);

    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
  });
}

test('care wishes appear only after they are turned on', async ({
  page,
  phone,
  t,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  await openVisitSummary(page, t);
  await expect(getVisibleText(page, 'すべて知りたい')).toHaveCount(0);
  await page.getByRole('switch').click();

  await expect(getVisibleText(page, 'すべて知りたい')).toBeVisible();
});

test('offline and without a link code, the summary includes an unsent reading', async ({
  page,
  phone,
  t,
  account,
}) => {
  await phone.launchApp(account);
  await openVitalForm(page, t, 'bpSys_bpDia');
  await phone.setAirplaneMode(true);
  await fillBloodPressure(page, t, '128', '82');
  await submitForm(page, t);
  await openClinicalTab(page, t);
  await openVisitSummary(page, t);

  const name = t('summary:bloodPressure.chart', { count: 1, mean: '128/82' });
  await expect(page.getByRole('img', { name })).toBeVisible();
});

test('offline, sharing says that the PDF needs a connection', async ({
  page,
  phone,
  t,
  account,
}) => {
  await phone.launchApp(account);
  await openClinicalTab(page, t);
  await openVisitSummary(page, t);
  await phone.setAirplaneMode(true);
  await getButton(page, t('summary:share.open')).click();

  await expect(page.getByText(t('summary:share.offline'))).toBeVisible();
});

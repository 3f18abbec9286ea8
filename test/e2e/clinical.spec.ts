import type { Page } from '@playwright/test';

import { TEST_DAYS_AGO } from '../../dev/demo/patients';
import { addDays } from '../../server/src/domain/dates';
import { createFormatter } from '../../src/i18n/formatter';
import { expect, test, TODAY } from '../harness';
import {
  openClinicalTab,
  openHanaClinical,
  openLinkedClinical,
  submitLinkCode,
  updateSelfProfile,
  waitForClinicalData,
} from '../harness/steps/clinical';
import { getButton, getVisibleText } from '../harness/steps/controls';
import { selectProfile } from '../harness/steps/profiles';

test.use({ language: 'en' });

function formatDaysAgo(dayCount: number) {
  return createFormatter('en', TODAY).formatDate(addDays(TODAY, -dayCount), 'full');
}

function getEditControls(page: Page) {
  const buttons = page.getByRole('button', { name: /^(Edit|Delete|Add|Save)\b/ });
  return buttons.or(page.getByRole('textbox')).or(page.getByRole('switch'));
}

test('a linked profile lists prescriptions with drug, usage and date, read-only', async ({
  page,
  phone,
  t,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  await page.getByRole('tab', { name: 'Prescriptions' }).click();

  for (const text of [
    'メトホルミン錠 250mg',
    '1日2回 朝夕食後',
    formatDaysAgo(TEST_DAYS_AGO.at(-1)!),
  ]) {
    await expect(getVisibleText(page, text).first()).toBeVisible();
  }
  await expect(getEditControls(page)).toHaveCount(0);
});

test('care wishes show the recorded date, choices and deputy, read-only', async ({
  page,
  phone,
  t,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  await getButton(page, 'Care wishes').click();

  for (const text of [formatDaysAgo(201), '自宅', 'すべて知りたい', '妻']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(getEditControls(page)).toHaveCount(0);
});

test("a code typed in lower case with spaces links the profile and shows the patient's name", async ({
  page,
  phone,
  t,
  account,
  linkCode,
}) => {
  await phone.launchApp(account);
  await openClinicalTab(page, t);
  await submitLinkCode(page, t, linkCode.toLowerCase().replaceAll('-', ' '));

  await expect(page.getByRole('heading', { name: 'Records of 山田 太郎' })).toBeVisible();
});

test('an unknown code is refused and stays in the field', async ({ page, phone, t, account }) => {
  await phone.launchApp(account);
  await openClinicalTab(page, t);
  await submitLinkCode(page, t, 'ABCD-1234-EFGH');

  await expect(page.getByText('Code not recognised')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('ABCD-1234-EFGH');
});

test('a code entered offline asks for a connection', async ({ page, phone, t, account }) => {
  await phone.launchApp(account);
  await openClinicalTab(page, t);
  await phone.setAirplaneMode(true);
  await submitLinkCode(page, t, 'ABCD-1234-EFGH');

  await expect(page.getByText(t('clinical:link.offline'))).toBeVisible();
});

test('a revoked code erases the data from the phone', async ({
  page,
  phone,
  t,
  backend,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  expect(await phone.readStorageText()).toContain('HbA1c');
  await backend.runClinicalCommand('revoke-code', linkCode);
  await getButton(page, t('clinical:refresh')).click();

  await expect(page.getByRole('heading', { name: 'Code not recognised' })).toBeVisible();
  await expect.poll(() => phone.readStorageText()).not.toContain('HbA1c');
});

test('a reissued code restores the data', async ({
  page,
  phone,
  t,
  backend,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  const output = await backend.runClinicalCommand('reissue-code', linkCode);
  await getButton(page, t('clinical:refresh')).click();
  await submitLinkCode(page, t, output.trim().split('\n').at(-1)!);

  await expect(page.getByRole('button', { name: /^HbA1c, 6.4 %, High/ })).toBeVisible();
});

test('removing the code erases the data from the phone', async ({
  page,
  phone,
  t,
  account,
  linkCode,
}) => {
  await openLinkedClinical({ page, phone, t }, account, linkCode);
  await updateSelfProfile(account, { clinicalLinkCode: null });
  await phone.enterForeground();

  await expect(page.getByText(t('clinical:link.title'))).toBeVisible();
  await expect.poll(() => phone.readStorageText()).not.toContain('HbA1c');
});

test("a relative's data is there offline although her tab was never opened", async ({
  page,
  phone,
  t,
  demoAccount,
}) => {
  await phone.launchApp(demoAccount);
  await expect.poll(() => phone.readStorageText(), { timeout: 30_000 }).toContain('ヘモグロビン');
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await selectProfile(page, '花');
  await openClinicalTab(page, t);

  await waitForClinicalData(page, t);
  await expect(page.getByRole('button', { name: /^ヘモグロビン, 11.2 g\/dL, Low/ })).toBeVisible();
});

test("switching to an unlinked profile hides the relative's data", async ({
  page,
  phone,
  t,
  demoAccount,
}) => {
  await openHanaClinical({ page, phone, t }, demoAccount);
  await selectProfile(page, '太郎');

  await expect(page.getByText(t('clinical:link.title'))).toBeVisible();
  await expect(page.getByText('山田 花')).toHaveCount(0);
});

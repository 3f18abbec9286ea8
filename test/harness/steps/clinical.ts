import { expect, type Download, type Page } from '@playwright/test';

import type { Profile } from '../../../server/src/domain/records';
import type { Language } from '../../../src/i18n/resources';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import type { Phone } from '../phone';
import { selectProfile } from './profiles';

/** Changes the self profile on the server. */
export async function updateSelfProfile(
  { api, profileId }: Account,
  changes: Partial<Profile>,
): Promise<void> {
  const profiles = await api.listRecords('profiles');
  const profile = profiles.find(({ id }) => id === profileId);
  await api.putRecords('profiles', [{ ...profile, ...changes, updatedAt: undefined }]);
}

export async function openClinicalTab(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Clinical') }).click();
}

export async function waitForClinicalData(page: Page, t: Translate): Promise<void> {
  await expect(page.getByText(t('clinical:lastUpdated', { time: '' }).trim())).toBeVisible();
}

export async function openVisitSummary(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('clinical:shortcuts.summary') }).click();
  await expect(page.getByRole('heading', { name: t('summary:medications.title') })).toBeVisible();
}

/** Launches the app and opens the Clinical tab of the demo account's linked relative. */
export async function openHanaClinical(
  { page, phone, t }: { page: Page; phone: Phone; t: Translate },
  demoAccount: Account,
): Promise<void> {
  await phone.launchApp(demoAccount);
  await selectProfile(page, '花');
  await openClinicalTab(page, t);
  await waitForClinicalData(page, t);
}

/** Links the self profile to `code`, launches the app and opens the Clinical tab. */
export async function openLinkedClinical(
  { page, phone, t }: { page: Page; phone: Phone; t: Translate },
  account: Account,
  code: string,
): Promise<void> {
  await updateSelfProfile(account, { clinicalLinkCode: code });
  await phone.launchApp(account);
  await openClinicalTab(page, t);
  await waitForClinicalData(page, t);
}

export async function submitLinkCode(page: Page, t: Translate, code: string): Promise<void> {
  await page.getByPlaceholder('XXXX-XXXX-XXXX').fill(code);
  await page.getByRole('button', { name: t('clinical:link.submit'), exact: true }).click();
}

/** Creates the PDF through the share dialog. */
export async function downloadSummary(
  page: Page,
  t: Translate,
  language: Language,
): Promise<Download> {
  await page.getByRole('button', { name: t('summary:share.open') }).click();
  await page.getByRole('radio', { name: t(`summary:share.languages.${language}`) }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('summary:share.submit') }).click();
  return download;
}

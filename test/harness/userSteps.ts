import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Backend } from '../../dev/runner/backend';
import type { Profile } from '../../server/src/domain/records';
import { createFamilyProfile } from '../factories';
import type { Translate } from '../translator';
import type { Account } from './accounts';
import type { Phone } from './phone';
import { fillBloodPressure, getButton, getField, submitForm } from './records';

export async function requestCode(page: Page, t: Translate, email: string): Promise<void> {
  await getButton(page, t('auth:welcome.start')).click();
  await getField(page, t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.send')).click();
}

export async function signInByEmail(
  page: Page,
  t: Translate,
  backend: Backend,
  email: string,
): Promise<void> {
  await requestCode(page, t, email);
  const codeField = getField(page, t('auth:code.label'));
  await expect(codeField).toBeVisible();
  await codeField.fill(backend.mailbox.getLatestCode(email));
}

export async function putFamilyProfile(
  account: Account,
  overrides: Partial<Profile> = {},
): Promise<Account> {
  const profile = createFamilyProfile({ id: randomUUID(), ...overrides });
  await account.api.putRecords('profiles', [profile]);
  return { ...account, profileId: profile.id };
}

export async function openSwitcher(page: Page): Promise<void> {
  await page.getByRole('button', { name: /switch person$|表示する人を切り替える$/ }).click();
}

export async function selectProfile(page: Page, name: string): Promise<void> {
  await openSwitcher(page);
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openProfileForm(page: Page, t: Translate, name: string): Promise<void> {
  await openSwitcher(page);
  await getButton(page, t('profiles:switcher.edit', { name })).click();
}

export async function openSetting(page: Page, t: Translate, titleKey: string): Promise<void> {
  await getButton(page, t('settings')).click();
  await page
    .getByRole('button', { name: new RegExp(`^${t(titleKey)}( |$)`) })
    .first()
    .click();
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

/** Starts on Home. */
export async function addBloodPressure(
  page: Page,
  t: Translate,
  systolic = '128',
  diastolic = '82',
): Promise<void> {
  await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
  await fillBloodPressure(page, t, systolic, diastolic);
  await submitForm(page, t);
}

/** The server refuses what the phone then records as in the future. */
export async function setClockTwoDaysFast(phone: Phone, t: Translate): Promise<void> {
  await expect(getButton(phone.page, t('settings'))).toBeVisible();
  await phone.setTime(new Date(Date.now() + 2 * 86_400_000));
  await phone.enterForeground();
}

/** Ends on the sending status screen. */
export async function addRejectedVital(phone: Phone, t: Translate): Promise<void> {
  await setClockTwoDaysFast(phone, t);
  await addBloodPressure(phone.page, t);
  await getButton(phone.page, t('sync.rejectedBanner', { count: 1 })).click();
}

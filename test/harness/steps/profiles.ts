import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Profile } from '../../../server/src/domain/records';
import { createFamilyProfile } from '../../factories/records';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import { getButton } from './controls';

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

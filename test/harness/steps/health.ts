import type { Page } from '@playwright/test';

import type { HealthStoreKind } from '../../../src/platform/healthStore';
import type { Translate } from '../../support/translator';
import { getButton } from './controls';

export async function openHealthIntroduction(
  page: Page,
  t: Translate,
  kind: HealthStoreKind = 'appleHealth',
): Promise<void> {
  const values = { status: t('health:status.disconnected'), store: t(`health:storeNames.${kind}`) };
  await page.getByRole('button', { name: t('health:chipLabel.connect', values) }).click();
}

/** From Home, through the explanation and the question about the phone's owner, back to Home. */
export async function connectHealthStore(
  page: Page,
  t: Translate,
  kind: HealthStoreKind = 'appleHealth',
): Promise<void> {
  await openHealthIntroduction(page, t, kind);
  const continueButton = getButton(page, t('health:introduction.continue'));
  await continueButton.click();
  await page.getByRole('button', { name: t('health:introduction.ownerConfirm') }).click();
  await continueButton.waitFor({ state: 'hidden' });
}

export async function openHealthSettings(
  page: Page,
  t: Translate,
  kind: HealthStoreKind = 'appleHealth',
): Promise<void> {
  await page.getByRole('button', { name: t('settings'), exact: true }).click();
  await page.getByRole('button', { name: t(`health:storeNames.${kind}`) }).click();
}

import { expect, type Page } from '@playwright/test';

import type { Backend } from '../../../dev/runner/backend';
import type { Translate } from '../../support/translator';
import { getButton, getField } from './controls';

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

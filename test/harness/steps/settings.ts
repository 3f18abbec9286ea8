import type { Page } from '@playwright/test';

import type { Translate } from '../../support/translator';
import { getButton } from './controls';

export async function openSetting(page: Page, t: Translate, titleKey: string): Promise<void> {
  await getButton(page, t('settings')).click();
  await page
    .getByRole('button', { name: new RegExp(`^${t(titleKey)}( |$)`) })
    .first()
    .click();
}

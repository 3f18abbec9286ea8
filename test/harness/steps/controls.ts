import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../../support/translator';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Covered screens, hidden tabs and other profiles' cards stay in the document. */
export function getVisibleText(page: Page, text: string): Locator {
  const outsideHiddenScreen = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(outsideHiddenScreen).filter({ visible: true });
}

export async function submitForm(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('actions.save')).click();
}

/** Sets the date or the time row of the open form. */
export async function pickValue(
  page: Page,
  t: Translate,
  row: 'date' | 'time',
  value: string,
): Promise<void> {
  const label = t(`dates.${row}`);
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.locator(`input[type=${row}]`).fill(value);
  await getButton(page, t('actions.done')).click();
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

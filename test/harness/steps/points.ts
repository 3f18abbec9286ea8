import type { Page } from '@playwright/test';

import type { Award } from '../../../server/src/domain/points';
import type { Account } from '../accounts';

/** Opens Points from Home, through the steps ring or the points row. */
export async function openPoints(page: Page): Promise<void> {
  await page.getByRole('button', { name: /合計 [\d,]+ pt|points today/ }).click();
}

/** The server's point events of the self profile, as `date reason points`, oldest first. */
export async function listPointEvents({ api, profileId }: Account): Promise<string[]> {
  const { items } = await api.sendRequest<{ items: Award[] }>(
    'GET',
    `/points?profileId=${profileId}`,
  );
  return items.map(({ date, reason, points }) => `${date} ${reason} ${points}`).sort();
}

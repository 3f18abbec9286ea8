import type { Page } from '@playwright/test';

import { createTimestamp } from '../../../dev/demo/history';
import type { Meal } from '../../../server/src/domain/records';
import type { RecordSegment } from '../../../src/navigation/stack';
import { createMeal } from '../../factories/records';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import { TODAY } from '../environment';

export async function openRecords(page: Page, t: Translate, segment: RecordSegment): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Records'), exact: true }).click();
  await page.getByRole('tab', { name: t(`recordSegments.${segment}`), exact: true }).click();
}

/** Stores each meal on the server. It is today's breakfast by default. */
export async function putMeals({ api, profileId }: Account, meals: Partial<Meal>[]): Promise<void> {
  const eatenAt = createTimestamp(TODAY, '07:30');
  await api.putRecords(
    'meals',
    meals.map((meal) => createMeal({ profileId, eatenAt, ...meal })),
  );
}

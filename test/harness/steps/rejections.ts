import { expect } from '@playwright/test';

import type { Translate } from '../../support/translator';
import type { Phone } from '../phone';
import { getButton } from './controls';
import { addBloodPressure } from './vitals';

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

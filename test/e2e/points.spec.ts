import { addDays } from '../../server/src/domain/dates';
import { createTimestamp, expect, test, TODAY } from '../harness';
import { getButton } from '../harness/steps/controls';
import { openPoints } from '../harness/steps/points';
import { putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

test('a week without points is drawn as seven empty bars', async ({ page, phone, account }) => {
  await phone.launchApp(account);
  await openPoints(page);
  await expect(
    page.getByRole('img', { name: 'Points per day' }).locator('rect[height="4"]'),
  ).toHaveCount(7);
});

test('Points pages back to an earlier week', async ({ page, phone, account }) => {
  await putVitals(account, [
    {},
    { type: 'steps', value1: 8_000, measuredAt: createTimestamp(addDays(TODAY, -7), '07:10') },
  ]);
  await phone.launchApp(account);
  await openPoints(page);
  await getButton(page, 'Earlier week').click();
  await expect(page.getByRole('img', { name: /^Points per day.* 20$/ })).toBeVisible();
  await expect(getButton(page, 'Earlier week')).toBeDisabled();
});

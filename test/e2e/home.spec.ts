import { addDays } from '../../server/src/domain/dates';
import { createTimestamp, expect, test, TODAY } from '../harness';
import { getButton, getField, getVisibleText, submitForm } from '../harness/steps/controls';
import { getDoseButton, putMedication } from '../harness/steps/medication';
import { listPointEvents } from '../harness/steps/points';
import { selectProfile } from '../harness/steps/profiles';
import { addBloodPressure, fillBloodPressure, putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

const TOMORROW = addDays(TODAY, 1);

test("today's points reset while Home stays open past midnight", async ({
  page,
  phone,
  account,
}) => {
  await putVitals(account, [{}]);
  await phone.launchApp(account);
  await expect(getVisibleText(page, '10 points today, 10 in total')).toBeVisible();
  await phone.setTime(createTimestamp(TOMORROW, '00:01'));
  await expect(getVisibleText(page, '0 points today, 10 in total')).toBeVisible();
});

test('a new entry belongs to the new day after a resume past midnight', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await expect(getButton(page, 'Add blood pressure')).toBeVisible();
  await phone.setTime(createTimestamp(TOMORROW, '00:01'));
  await phone.enterForeground();
  await getButton(page, 'Add blood pressure').click();
  await fillBloodPressure(page, t, '128', '82');
  await submitForm(page, t);
  await expect.poll(() => listPointEvents(account)).toEqual([`${TOMORROW} bpMeasured 10`]);
});

test("steps entered from Home replace the day's earlier number", async ({
  page,
  phone,
  account,
  t,
}) => {
  await putVitals(account, [{ type: 'steps', value1: 3_000 }]);
  await phone.launchApp(account);
  await getButton(page, 'Enter today’s steps').click();
  await getField(page, 'Steps').fill('9,000');
  await submitForm(page, t);
  await expect(
    page.getByRole('button', { name: '9,000 steps today, 20 points today' }),
  ).toBeVisible();
});

test("a relative's steps are saved to that relative", async ({ page, phone, demoAccount, t }) => {
  await phone.launchApp(demoAccount);
  await selectProfile(page, '花');
  await getButton(page, 'Enter today’s steps').click();
  await getField(page, 'Steps').fill('4321');
  await submitForm(page, t);
  await expect
    .poll(() =>
      demoAccount.api.listRecords('vitals', { profileId: demoAccount.hanaId, from: TODAY }),
    )
    .toContainEqual(expect.objectContaining({ type: 'steps', value1: 4_321 }));
});

test("today's doses come before the prompt for steps", async ({ page, phone, account, t }) => {
  await putMedication(account);
  await phone.launchApp(account);
  const stepsButton = getButton(page, t('health:actions.enterSteps'));
  const doseButton = getDoseButton({ page, t }, 'taken', '08:00');

  await expect(doseButton.or(stepsButton)).toHaveText(['Taken', 'Enter steps']);
});

test('an entering toast never covers the tab bar', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  const tab = page.getByRole('tab', { name: t('tabs.Records'), exact: true });
  const { x, y, width, height } = (await tab.boundingBox())!;
  const coveredFrameCount = page.evaluate(
    async ([centerX, centerY]) => {
      let coveredCount = 0;
      for (let toastFrameCount = 0; toastFrameCount < 30;) {
        await new Promise(requestAnimationFrame);
        if (toastFrameCount > 0 || document.querySelector('[role=status]')) toastFrameCount += 1;
        if (document.elementFromPoint(centerX, centerY)?.closest('[role=status]'))
          coveredCount += 1;
      }
      return coveredCount;
    },
    [x + width / 2, y + height / 2],
  );

  await addBloodPressure(page, t);

  expect(await coveredFrameCount).toBe(0);
});

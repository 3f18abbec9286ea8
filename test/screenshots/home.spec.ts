import { defineScenarios, expect } from '../harness';
import { getButton, getVisibleText, submitForm } from '../harness/steps/controls';
import { putMeals } from '../harness/steps/records';
import { fillBloodPressure, putVitals } from '../harness/steps/vitals';

defineScenarios('home', [
  {
    name: 'filled',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await expect(getVisibleText(page, t('home:activity.pointsToday'))).toBeVisible();
    },
  },
  {
    name: 'empty',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await expect(page.getByText(t('home:activity.firstHint'))).toBeVisible();
    },
  },
  {
    name: 'goal-reached',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await putVitals(account, [
        { type: 'steps', value1: 100_000 },
        { value1: 188, value2: 108 },
      ]);
      await putMeals(account, [
        {},
        { mealType: 'lunch' },
        { mealType: 'dinner' },
        { mealType: 'snack' },
      ]);
      await phone.launchApp(account);
      await expect(page.getByText(t('home:activity.goalReached'))).toBeVisible();
    },
  },
  {
    name: 'offline',
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
      await phone.setAirplaneMode(true);
      await fillBloodPressure(page, t, '128', '82');
      await submitForm(page, t);
      await expect(getVisibleText(page, t('sync.pending'))).toBeVisible();
    },
  },
]);

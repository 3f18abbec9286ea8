import { defineScenarios, expect } from '../harness';
import { getButton, getField, getVisibleText, submitForm } from '../harness/steps/controls';
import { openRecords, putMeals } from '../harness/steps/records';

const LONG_DESCRIPTION = 'ごはん、豆腐とわかめのみそ汁、鮭の塩焼き、ほうれん草のおひたし、'.repeat(
  9,
);

defineScenarios('meals', [
  {
    name: 'list',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await openRecords(page, t, 'meals');
      await expect(page.getByText(t('meals:day.waterTotal'))).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openRecords(page, t, 'meals');
      await expect(page.getByText(t('meals:day.emptyHint', { points: 5 }))).toBeVisible();
    },
  },
  {
    name: 'list-offline-long',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openRecords(page, t, 'meals');
      await phone.setAirplaneMode(true);
      await getButton(page, t('addRecord.meals')).click();
      await getField(page, t('meals:form.description')).fill(LONG_DESCRIPTION);
      await submitForm(page, t);
      await expect(page.getByRole('button', { name: LONG_DESCRIPTION })).toContainText(
        t('sync.pending'),
      );
    },
  },
  {
    name: 'form',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await getButton(page, t('addRecord.meals')).click();
      await expect(page.getByText(t('meals:form.suggestions'))).toBeVisible();
    },
  },
  {
    name: 'form-error',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await getButton(page, t('addRecord.meals')).click();
      await getField(page, t('meals:form.water')).fill('6000');
      await submitForm(page, t);
      await expect(getVisibleText(page, t('issues.required'))).toBeVisible();
    },
  },
  {
    name: 'form-edit',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await putMeals(account, [{ description: 'ごはん、みそ汁', waterMl: 200 }]);
      await phone.launchApp(account);
      await openRecords(page, t, 'meals');
      await page.getByRole('button', { name: 'ごはん、みそ汁' }).click();
      await expect(getButton(page, t('meals:form.delete'))).toBeVisible();
    },
  },
]);

import { defineScenarios, expect } from '../harness';
import { LONG_NAME } from '../harness/longTexts';
import { getButton, getField, submitForm } from '../harness/steps/controls';
import { openProfileForm, openSwitcher, putFamilyProfile } from '../harness/steps/profiles';

async function openAddForm({ page, phone, t, createAccount }) {
  await phone.launchApp(await createAccount());
  await openSwitcher(page);
  await getButton(page, t('profiles:switcher.add')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openEditForm({ page, phone, t, createDemoAccount }) {
  await phone.launchApp(await createDemoAccount());
  await openProfileForm(page, t, '花');
  await expect(page.getByRole('dialog')).toBeHidden();
}

defineScenarios('profiles', [
  {
    name: 'switcher',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await openSwitcher(page);
      await expect(page.getByText(t('profiles:switcher.title'))).toBeInViewport();
    },
  },
  {
    name: 'switcher-long',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount('あ'.repeat(40));
      await putFamilyProfile(account, { name: LONG_NAME, birthDate: '1938-02-11' });
      await phone.launchApp(account);
      await openSwitcher(page);
      await expect(page.getByText(t('profiles:switcher.title'))).toBeInViewport();
    },
  },
  { name: 'add', setUp: openAddForm },
  {
    name: 'add-errors',
    async setUp(context) {
      const { page, t } = context;
      await openAddForm(context);
      await getField(page, t('profiles:form.linkCode')).fill('ABC');
      await submitForm(page, t);
      await expect(page.getByText(t('profiles:form.consentRequired'))).toBeVisible();
    },
  },
  { name: 'edit', isFilled: true, setUp: openEditForm },
  {
    name: 'birth-date',
    async setUp(context) {
      await openEditForm(context);
      await context.page
        .getByRole('button', { name: context.t('profiles:form.birthDate') })
        .first()
        .click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'delete',
    isFilled: true,
    async setUp(context) {
      const { page, t } = context;
      await openEditForm(context);
      await getButton(page, t('profiles:deletion.button')).click();
      await expect(page.getByText(t('profiles:deletion.message'))).toBeVisible();
    },
  },
]);

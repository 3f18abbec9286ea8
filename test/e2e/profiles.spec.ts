import { expect, test, TODAY } from '../harness';
import {
  confirmDialog,
  getButton,
  getField,
  getVisibleText,
  submitForm,
} from '../harness/steps/controls';
import {
  openProfileForm,
  openSwitcher,
  putFamilyProfile,
  selectProfile,
} from '../harness/steps/profiles';
import { openRecords } from '../harness/steps/records';
import { addBloodPressure, putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

async function fillFamilyForm(page, t) {
  await openSwitcher(page);
  await getButton(page, t('profiles:switcher.add')).click();
  await getField(page, t('profiles:form.name')).fill('Hana');
  await page.getByRole('radio', { name: t('profiles:relations.parent') }).click();
}

test('an added parent is listed in the switcher and has no records', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putVitals(account, [{}]);
  await phone.launchApp(account);
  await fillFamilyForm(page, t);
  await page.getByRole('checkbox').click();
  await submitForm(page, t);

  await expect(getButton(page, t('profiles:switcher.open', { name: 'Hana' }))).toBeVisible();
  await openRecords(page, t, 'vitals');
  await expect(getVisibleText(page, t('vitals:list.emptyTitle'))).toBeVisible();
  await openSwitcher(page);
  await expect(page.getByRole('radio', { name: 'Hana Parent' })).toBeChecked();
});

test('a relative is not added without the confirmation of consent', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await fillFamilyForm(page, t);
  await submitForm(page, t);

  await expect(page.getByText(t('profiles:form.consentRequired'))).toBeVisible();
});

test('a deleted profile and its records are gone after a reload', async ({
  page,
  phone,
  account,
  t,
}) => {
  const hana = await putFamilyProfile(account);
  await putVitals(hana, [{}]);
  await phone.launchApp(account);
  await selectProfile(page, 'Hana');
  await openProfileForm(page, t, 'Hana');
  await getButton(page, t('profiles:deletion.button')).click();
  await confirmDialog(page, t('actions.delete'));
  await expect.poll(() => account.api.listRecords('profiles')).toHaveLength(1);
  await phone.restartApp();
  await openSwitcher(page);

  await expect(page.getByRole('radio')).toHaveCount(1);
  expect(await phone.readStorageText()).not.toContain('bpSys_bpDia');
  await expect(
    account.api.listRecords('vitals', { profileId: hana.profileId, from: TODAY }),
  ).rejects.toThrow('404');
});

test('the self profile has no delete button', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await openProfileForm(page, t, '太郎');
  await expect(getField(page, t('profiles:form.name'))).toHaveValue('太郎');

  await expect(getButton(page, t('profiles:deletion.button'))).toBeHidden();
});

test('the selected profile stays selected after a restart', async ({ page, phone, account, t }) => {
  await putFamilyProfile(account);
  await phone.launchApp(account);
  await selectProfile(page, 'Hana');
  await expect.poll(() => phone.readStorageText()).toContain('active-profile-id');
  await phone.restartApp();

  await expect(getButton(page, t('profiles:switcher.open', { name: 'Hana' }))).toBeVisible();
});

test('leaving an edited form asks first and keeps the text', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await fillFamilyForm(page, t);
  await getButton(page, t('actions.close')).click();
  await confirmDialog(page, t('discard.cancel'));

  await expect(getField(page, t('profiles:form.name'))).toHaveValue('Hana');
});

test('an unknown link code is shown at its field', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await openProfileForm(page, t, '太郎');
  await getField(page, t('profiles:form.linkCode')).fill('0000-0000-0000');
  await submitForm(page, t);

  await expect(page.getByText('Code not recognised')).toBeVisible();
});

test('a valid link code is saved in its canonical form', async ({
  page,
  phone,
  account,
  linkCode,
  t,
}) => {
  await phone.launchApp(account);
  await openProfileForm(page, t, '太郎');
  await getField(page, t('profiles:form.linkCode')).fill(
    linkCode.toLowerCase().replaceAll('-', ' '),
  );
  await submitForm(page, t);

  await expect
    .poll(() => account.api.listRecords('profiles'))
    .toMatchObject([{ clinicalLinkCode: linkCode }]);
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('editing the name leaves the birth date unchanged', async ({ page, phone, account, t }) => {
    await putFamilyProfile(account, { birthDate: '1948-04-01' });
    await phone.launchApp(account);
    await openProfileForm(page, t, 'Hana');
    await expect(page.getByText('Apr 1, 1948')).toBeVisible();
    await getField(page, t('profiles:form.name')).fill('Hanako');
    await submitForm(page, t);

    await expect
      .poll(() => account.api.listRecords('profiles'))
      .toContainEqual(expect.objectContaining({ name: 'Hanako', birthDate: '1948-04-01' }));
  });
});

test.describe('on a small phone with the largest text', () => {
  test.use({ viewport: { width: 320, height: 640 }, preferences: { textScale: 2 } });

  test("a long question's buttons need no scrolling", async ({ page, phone, account, t }) => {
    await putFamilyProfile(account, { name: 'Hana' });
    await phone.launchApp(account);
    await openProfileForm(page, t, 'Hana');
    await getButton(page, t('profiles:deletion.button')).click();

    await expect(getButton(page, t('actions.cancel'))).toBeInViewport({ ratio: 1 });
  });
});

test('no toast covers the open switcher', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await addBloodPressure(page, t);
  await expect(page.getByRole('status')).toBeVisible();
  await openSwitcher(page);
  await expect(page.getByRole('dialog')).toBeVisible();

  // Not a retrying assertion, which would pass once the toast expires.
  expect(await page.getByText(t('feedback.saved')).count()).toBe(0);
});

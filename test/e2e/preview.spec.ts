import { expect, test } from '../harness';

const NOTICE = 'The preview is open in another tab';

test('a second tab says that the preview is already open', async ({ context, phone }) => {
  await phone.launchApp();
  const secondTab = await context.newPage();

  await secondTab.goto('/app');

  await expect(secondTab.getByText(NOTICE)).toBeVisible();
});

test('a second tab takes over when the first one closes', async ({ context, phone, account }) => {
  await phone.launchApp(account);
  await expect(phone.page.getByText('太郎').first()).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/app');

  await phone.page.close();

  await expect(secondTab.getByText('太郎').first()).toBeVisible();
});

import { defineScenarios, expect, type ScenarioContext } from '../harness';
import { openPoints } from '../harness/steps/points';

function showSection(section: string, expectedKey: string, hasRecords: boolean) {
  return async ({ page, phone, t, createAccount, createDemoAccount }: ScenarioContext) => {
    await phone.launchApp(await (hasRecords ? createDemoAccount() : createAccount()));
    await openPoints(page);
    await page.getByRole('tab', { name: t(`points:sections.${section}`) }).click();
    await expect(page.getByText(t(expectedKey)).first()).toBeVisible();
  };
}

defineScenarios('points', [
  {
    name: 'history',
    isFilled: true,
    setUp: showSection('history', 'points:reasons.mealLogged', true),
  },
  { name: 'rules', isFilled: true, setUp: showSection('rules', 'points:rules.note', true) },
  {
    name: 'achievements',
    isFilled: true,
    setUp: showSection('achievements', 'points:achievements.thisMonth', true),
  },
  { name: 'history-empty', setUp: showSection('history', 'points:history.emptyTitle', false) },
  {
    name: 'achievements-empty',
    setUp: showSection('achievements', 'points:achievements.thisMonth', false),
  },
]);

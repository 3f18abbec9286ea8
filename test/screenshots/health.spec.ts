import { defineScenarios, expect } from '../harness';
import {
  connectHealthStore,
  openHealthIntroduction,
  openHealthSettings,
} from '../harness/steps/health';

const ANDROID = { kind: 'healthConnect' };

async function launchApp({ phone, createAccount }, state = {}, name = undefined) {
  await phone.updateHealthStore(state);
  await phone.launchApp(await createAccount(name));
}

async function launchConnectedApp(context, state) {
  await launchApp(context, state);
  await connectHealthStore(context.page, context.t, state.kind);
}

async function expectText({ page, t }, key, values = {}) {
  await expect(page.getByText(t(key, values)).filter({ visible: true }).last()).toBeVisible();
}

/** Connects to a store in `state` and waits on Home for the text of `key`. */
const showHome = (state, key) => async (context) => {
  await launchConnectedApp(context, state);
  await expectText(context, key, { time: '12:30', percent: 11 });
};

const showSettings = (state, key) => async (context) => {
  await launchConnectedApp(context, state);
  await openHealthSettings(context.page, context.t, state.kind);
  await expectText(context, key);
};

defineScenarios('health', [
  {
    name: 'home-disconnected',
    isFilled: true,
    async setUp(context) {
      await launchApp(context);
      await expectText(context, 'health:status.disconnected');
    },
  },
  { name: 'home-syncing', setUp: showHome({ readBehavior: 'slow' }, 'health:status.syncing') },
  { name: 'home-synced', setUp: showHome({}, 'health:status.synced') },
  { name: 'home-failed', setUp: showHome({ readBehavior: 'rejected' }, 'health:status.failed') },
  {
    name: 'home-denied',
    isFilled: true,
    setUp: showHome({ ...ANDROID, permission: 'denied' }, 'health:status.denied'),
  },
  {
    name: 'home-no-data-ios',
    isFilled: true,
    setUp: showHome({ permission: 'denied' }, 'health:status.noData'),
  },
  {
    name: 'home-no-data-android',
    setUp: showHome({ ...ANDROID, todaySteps: 0 }, 'health:status.noData'),
  },
  {
    name: 'home-partial',
    isFilled: true,
    setUp: showHome(
      { ...ANDROID, permission: 'partial', todaySteps: 3_200 },
      'health:banner.partial',
    ),
  },
  {
    name: 'home-update-required',
    async setUp(context) {
      await showHome({ ...ANDROID, todaySteps: 3_200 }, 'health:status.synced')(context);
      await context.phone.updateHealthStore({ availability: 'updateRequired' });
      await context.phone.restartApp();
      await expectText(context, 'health:status.updateRequired');
    },
  },
  {
    name: 'introduction',
    isFilled: true,
    async setUp(context) {
      await launchApp(context);
      await openHealthIntroduction(context.page, context.t);
      await expectText(context, 'health:introduction.heading');
    },
  },
  {
    name: 'introduction-update-required',
    async setUp(context) {
      await launchApp(context, { ...ANDROID, availability: 'updateRequired' });
      await openHealthIntroduction(context.page, context.t, ANDROID.kind);
      await expectText(context, 'health:actions.install');
    },
  },
  {
    name: 'owner-question-long-name',
    isFilled: true,
    async setUp(context) {
      const { page, t } = context;
      await launchApp(context, {}, '勘解由小路'.repeat(8));
      await openHealthIntroduction(page, t);
      await page.getByRole('button', { name: t('health:introduction.continue') }).click();
      await expectText(context, 'health:introduction.ownerConfirm');
    },
  },
  {
    name: 'settings-disconnected',
    async setUp(context) {
      await launchApp(context);
      await openHealthSettings(context.page, context.t);
      await expectText(context, 'health:actions.requestAccess');
    },
  },
  {
    name: 'settings-unsupported',
    async setUp(context) {
      await launchApp(context, { ...ANDROID, availability: 'unsupported' });
      await openHealthSettings(context.page, context.t, ANDROID.kind);
      await expectText(context, 'health:banner.unsupportedDetail');
    },
  },
  {
    name: 'settings-connected',
    isFilled: true,
    setUp: showSettings({ todaySteps: 3_200 }, 'health:settings.outcomes.imported'),
  },
  {
    name: 'settings-partial',
    isFilled: true,
    setUp: showSettings(
      { ...ANDROID, permission: 'partial', todaySteps: 3_200 },
      'health:settings.outcomes.unreadable',
    ),
  },
  {
    name: 'settings-failed',
    setUp: showSettings({ readBehavior: 'rejected' }, 'health:banner.failedDetail'),
  },
]);

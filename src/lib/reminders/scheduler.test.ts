import {
  createDoseLog,
  createFamilyProfile,
  createMedication,
  createProfile,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestServices } from '../../../test/support/createTestServices';
import { createTestStore } from '../../../test/support/createTestStore';
import { getRemindersEnabledKey } from './documents';
import { startReminderScheduler } from './scheduler';

const TODAY = '2026-06-15';
const OTHER_MEDICATION_ID = '00000000-0000-4000-8000-000000000004';

let store, services, abortController, onDenied, stopScheduler;

/** The stand-ins resolve without timers, so every rebuild ends within a few turns of the loop. */
async function waitForRebuilds() {
  for (let turn = 0; turn < 10; turn += 1) await new Promise((resolve) => setTimeout(resolve));
}

async function saveRecord(resource, record) {
  await store.saveRecord(resource, record, null);
  await waitForRebuilds();
}

const listBodies = () => services.notifications.listScheduled().map(({ body }) => body);

beforeEach(async () => {
  ({ store } = createTestStore());
  services = createTestServices();
  abortController = new AbortController();
  onDenied = jest.fn();
  await store.saveRecords('profiles', [createProfile(), createFamilyProfile()]);
  stopScheduler = startReminderScheduler({
    store,
    services,
    signal: abortController.signal,
    channelName: 'Reminders',
    describeReminder: ({ profile, date, time, needsRenewal }) => ({
      title: '',
      body: `${profile.name} ${date} ${time}${needsRenewal ? ' renewal' : ''}`,
    }),
    onDenied,
  });
});

afterEach(() => stopScheduler());

describe('the schedule', () => {
  it('has one reminder per person and future time', async () => {
    await saveRecord('medications', createMedication({ endDate: TODAY }));
    await saveRecord('medications', createMedication({ id: OTHER_MEDICATION_ID, endDate: TODAY }));

    expect(listBodies()).toEqual([`Taro ${TODAY} 20:00`]);
  });

  it('orders the reminders of all profiles by time', async () => {
    await saveRecord('medications', createMedication({ endDate: TODAY }));
    const overrides = { id: OTHER_MEDICATION_ID, profileId: FAMILY_PROFILE_ID, times: ['18:00'] };
    await saveRecord('medications', createMedication({ ...overrides, endDate: TODAY }));

    expect(listBodies()).toEqual([`Hana ${TODAY} 18:00`, `Taro ${TODAY} 20:00`]);
  });

  it('ends with a renewal request as its 48th reminder', async () => {
    await saveRecord('medications', createMedication());

    expect(listBodies().slice(46)).toEqual([
      'Taro 2026-07-08 20:00',
      'Taro 2026-07-09 08:00 renewal',
    ]);
  });

  it('ends with a renewal request for a weekly medication too', async () => {
    await saveRecord('medications', createMedication({ times: ['08:00'], weekdays: [1] }));

    expect(listBodies().pop()).toBe('Taro 2026-08-10 08:00 renewal');
  });

  it('still rings while one dose of that time is unrecorded', async () => {
    await saveRecord('medications', createMedication({ endDate: TODAY }));
    await saveRecord('medications', createMedication({ id: OTHER_MEDICATION_ID, endDate: TODAY }));

    await saveRecord('dose-logs', createDoseLog({ scheduledAt: `${TODAY}T20:00:00+09:00` }));

    expect(listBodies()).toHaveLength(1);
  });

  it.each(['taken', 'skipped'])('drops the reminder of a %s dose', async (status) => {
    await saveRecord('medications', createMedication({ endDate: TODAY }));

    await saveRecord(
      'dose-logs',
      createDoseLog({ scheduledAt: `${TODAY}T20:00:00+09:00`, status }),
    );

    expect(listBodies()).toEqual([]);
  });

  it('drops the reminders of a profile that is turned off', async () => {
    await saveRecord('medications', createMedication());

    await store.writeDocument(getRemindersEnabledKey(PROFILE_ID), false);
    await waitForRebuilds();

    expect(listBodies()).toEqual([]);
  });

  it('moves on when the app returns to the foreground', async () => {
    await saveRecord('medications', createMedication());

    services.clock.setTime('2026-07-01T09:00:00+09:00');
    services.lifecycle.enterForeground();
    await waitForRebuilds();

    expect(listBodies()[0]).toBe('Taro 2026-07-01 20:00');
  });

  it('is not written once the session has ended', async () => {
    services.notifications.updateState({ permission: 'granted' });
    await store.saveRecord('medications', createMedication(), null);

    abortController.abort();
    await waitForRebuilds();

    expect(listBodies()).toEqual([]);
  });
});

describe('the permission', () => {
  it('is not requested for an as-needed medication', async () => {
    await saveRecord('medications', createMedication({ asNeeded: true, times: [] }));

    expect(await services.notifications.getPermission()).toBe('undetermined');
  });

  it('is requested once, also where the system reports a denial before the prompt', async () => {
    services.notifications.updateState({ permission: 'denied' });
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');

    await saveRecord('medications', createMedication());
    await saveRecord('medications', createMedication({ id: OTHER_MEDICATION_ID }));

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(onDenied).toHaveBeenCalledTimes(1);
  });
});

import type { AxiosAdapter } from 'axios';

import { createFixedClock, type ClockStandIn } from '../../dev/standIns/clock';
import {
  createDateTimePickerStandIn,
  type DateTimePickerStandIn,
} from '../../dev/standIns/dateTimePicker';
import { createDevice, type Device, type DeviceOptions } from '../../dev/standIns/device';

const TEST_TIME = '2026-06-15T12:30:00+09:00';

export interface TestServices extends Device {
  dateTimePicker: DateTimePickerStandIn;
}

export function createTestClock(): ClockStandIn {
  return createFixedClock(TEST_TIME);
}

const rejectRequest: AxiosAdapter = async ({ method, url }) => {
  throw new Error(`Unexpected request ${method} ${url}: pass httpAdapter to createTestServices`);
};

/** An empty, connected, Japanese phone whose clock is fixed at `TEST_TIME`. */
export function createTestServices(options: Partial<DeviceOptions> = {}): TestServices {
  return {
    ...createDevice({
      apiBaseUrl: 'http://localhost',
      httpAdapter: rejectRequest,
      clock: createTestClock(),
      ...options,
    }),
    dateTimePicker: createDateTimePickerStandIn(),
  };
}

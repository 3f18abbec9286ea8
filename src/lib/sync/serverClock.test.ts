import { createFixedClock } from '../../../dev/standIns/clock';
import { createServerClock } from './serverClock';

const DATE_HEADER = 'Mon, 15 Jun 2026 03:30:00 GMT';

function getCorrectedTime(deviceTime, dateHeader, initialOffsetMs = 0) {
  const clock = createServerClock(createFixedClock(deviceTime), initialOffsetMs, () => undefined);
  clock.observeDateHeader(dateHeader);
  return clock.getTime().toISOString();
}

it('corrects a device clock that is a day ahead', () => {
  expect(getCorrectedTime('2026-06-16T03:30:00Z', DATE_HEADER)).toBe('2026-06-15T03:30:00.500Z');
});

it("keeps a device clock that agrees within the header's precision", () => {
  expect(getCorrectedTime('2026-06-15T03:30:01.2Z', DATE_HEADER)).toBe('2026-06-15T03:30:01.200Z');
});

it('drops the correction after the device clock has been set right', () => {
  const time = '2026-06-15T03:30:00.900Z';
  expect(getCorrectedTime(time, DATE_HEADER, 3_600_000)).toBe(time);
});

it('ignores a header that is not a date', () => {
  expect(getCorrectedTime('2026-06-15T03:30:00Z', 'invalid')).toBe('2026-06-15T03:30:00.000Z');
});

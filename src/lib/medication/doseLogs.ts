import { v5 as deriveUuid } from 'uuid';

import { createInstant, formatTimestamp } from '../../../server/src/domain/dates';
import type { Dose } from '../../../server/src/domain/doses';
import { getDoseIdName, ID_NAMESPACE } from '../../../server/src/domain/ids';
import type { DoseStatus } from '../../../server/src/domain/records';
import type { Draft } from '../storage/types';

export type DoseSlot = Pick<Dose, 'medicationId' | 'date' | 'time'>;

/** The log of a dose. Its id and date come from the schedule, never from `now`. */
export function createDoseLogDraft(
  profileId: string,
  { medicationId, date, time }: DoseSlot,
  status: DoseStatus,
  now: Date,
): Draft<'dose-logs'> {
  // Only the offset is taken from the instant: a daylight-saving gap would shift its time.
  const utcOffset = formatTimestamp(createInstant(date, time)).slice(-6);
  return {
    id: deriveUuid(getDoseIdName(medicationId, date, time), ID_NAMESPACE),
    profileId,
    medicationId,
    scheduledAt: `${date}T${time}:00${utcOffset}`,
    status,
    loggedAt: status === 'pending' ? null : formatTimestamp(now),
  };
}

import type { LocalDate, LocalTime, PointReason, VitalType } from './records.ts';

/**
 * The namespace of every derived id: `uuid.v5(name, ID_NAMESPACE)`. Stored records carry these
 * ids, so neither the namespace nor a name format may change.
 */
export const ID_NAMESPACE = '5d0c7e0a-6a59-4c1f-9a43-8f2b6f1d7c35';

export function getDoseIdName(medicationId: string, date: LocalDate, time: LocalTime): string {
  return `dose/${medicationId}/${date}/${time}`;
}

export function getImportedVitalIdName(
  profileId: string,
  type: VitalType,
  externalId: string,
): string {
  return `vital/${profileId}/${type}/${externalId}`;
}

export function getPointEventIdName(
  profileId: string,
  date: LocalDate,
  reason: PointReason,
): string {
  return `point/${profileId}/${date}/${reason}`;
}

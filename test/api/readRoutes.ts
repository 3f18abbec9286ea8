import { getLocalDate } from '../../server/src/domain/dates';
import { listDoses } from '../../server/src/domain/doses';
import {
  calculateCheckAwards,
  calculateDoseAwards,
  calculateMealAwards,
  calculateVitalAwards,
  type Award,
} from '../../server/src/domain/points';
import type { LocalDate, RecordByResource, Resource } from '../../server/src/domain/records';
import { getProfileId } from '../../src/lib/storage/records/recordLocations';
import { getRecordDate, type Account } from './account';
import { createOkResponse, createProblem, selectPage, type ApiResponse } from './http';
import type { ServerState } from './serverState';

type Query = Record<string, string>;

const PATIENT_FIELDS = {
  tests: 'tests',
  prescriptions: 'prescriptions',
  'care-wishes': 'careWishes',
} as const;

function isInRange(date: LocalDate | null, { from, to }: Query): boolean {
  return date === null || (date >= (from ?? date) && date <= (to ?? date));
}

function listProfileRecords<R extends Resource>(
  account: Account,
  resource: R,
  profileId: string | undefined,
): RecordByResource[R][] {
  return account.listRecords(resource).filter((record) => getProfileId(record) === profileId);
}

function calculateAwards(account: Account, profileId: string | undefined): Award[] {
  const vitals = listProfileRecords(account, 'vitals', profileId);
  const meals = listProfileRecords(account, 'meals', profileId);
  const logs = listProfileRecords(account, 'dose-logs', profileId);
  const medications = listProfileRecords(account, 'medications', profileId);
  const dates = new Set(
    [...vitals, ...meals, ...logs].flatMap((item) => getRecordDate(item) ?? []),
  );
  const dayAwards = [...dates].flatMap((date) => {
    const dayVitals = vitals.filter((vital) => getLocalDate(vital.measuredAt) === date);
    const dayMeals = meals.filter((meal) => getLocalDate(meal.eatenAt) === date);
    return [
      ...calculateVitalAwards(date, dayVitals),
      ...calculateMealAwards(date, dayMeals),
      ...calculateDoseAwards(date, listDoses(medications, logs, date)),
    ];
  });
  return [...dayAwards, ...calculateCheckAwards(listProfileRecords(account, 'checks', profileId))];
}

/** Unlike the server's, the list of `dose-logs` has the stored logs only. */
export function listRecords(
  account: Account,
  resource: Resource | 'points',
  query: Query,
): ApiResponse {
  if (resource === 'profiles')
    return createOkResponse(selectPage(account.listRecords(resource), query));
  if (!account.findRecord(query.profileId ?? '')) return createProblem(404);
  const items: unknown[] =
    resource === 'points'
      ? calculateAwards(account, query.profileId).filter(({ date }) => isInRange(date, query))
      : listProfileRecords(account, resource, query.profileId).filter((record) =>
          isInRange(getRecordDate(record), query),
        );
  return createOkResponse(selectPage(items, query));
}

export function listChanges({ epoch }: ServerState, account: Account, query: Query): ApiResponse {
  const [cursorEpoch, sequence = 0] = (query.cursor ?? `${epoch}.0`).split('.').map(Number);
  if (cursorEpoch !== epoch) return createProblem(410);
  const rows = account.listRowsAfter(sequence);
  const changes = rows.slice(0, Number(query.limit ?? 200));
  const cursor = `${epoch}.${changes.at(-1)?.sequence ?? sequence}`;
  return createOkResponse({ changes, cursor, hasMore: rows.length > changes.length });
}

export function listClinicalRows(
  state: ServerState,
  account: Account,
  [code = '', kind = '']: string[],
  query: Query,
): ApiResponse {
  const patient = state.patientsByLinkCode.get(code);
  const isHeld = account.listRecords('profiles').some((item) => item.clinicalLinkCode === code);
  if (!patient || !isHeld || !(kind in PATIENT_FIELDS)) return createProblem(404);
  const rows: unknown[] = patient[PATIENT_FIELDS[kind as keyof typeof PATIENT_FIELDS]];
  return createOkResponse({ ...selectPage(rows, query), patientName: patient.patientName });
}

import type { Account } from './account';
import { createOkResponse, createProblem, selectPage, type ApiResponse } from './http';
import type { ServerState } from './serverState';

type Query = Record<string, string>;

const PATIENT_FIELDS = {
  tests: 'tests',
  prescriptions: 'prescriptions',
  'care-wishes': 'careWishes',
} as const;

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

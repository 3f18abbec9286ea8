import { validateAnswers } from '../../server/src/domain/checks';
import { formatLocalDate, isInFuture } from '../../server/src/domain/dates';
import type { FieldIssue } from '../../server/src/domain/issues';
import { validateMeal } from '../../server/src/domain/meals';
import { validateMedication } from '../../server/src/domain/medications';
import { validateProfile } from '../../server/src/domain/profiles';
import type { Profile, Resource, Timestamp } from '../../server/src/domain/records';
import { validateVital } from '../../server/src/domain/vitals';
import { listParentIds } from '../../src/lib/storage/records/recordLocations';
import type { Account, AnyRecord } from './account';
import { createOkResponse, createProblem, NO_CONTENT, type ApiResponse } from './http';
import type { ServerState } from './serverState';

function resolveEditTime({ clock }: ServerState, editedAt: Timestamp | undefined): Timestamp {
  const now = clock.getTime();
  return editedAt && !isInFuture(editedAt, now.getTime()) ? editedAt : now.toISOString();
}

function validateLinkCode(state: ServerState, account: Account, profile: Profile): FieldIssue[] {
  const code = profile.clinicalLinkCode;
  const stored = account.listRecords('profiles').find(({ id }) => id === profile.id);
  const isAccepted =
    code === null || code === stored?.clinicalLinkCode || state.patientsByLinkCode.has(code);
  return isAccepted ? [] : [{ field: 'clinicalLinkCode', code: 'unknownLinkCode' }];
}

function validateRecord(state: ServerState, account: Account, record: AnyRecord): FieldIssue[] {
  const now = state.clock.getTime();
  if ('measuredAt' in record) return validateVital(record, now.getTime());
  if ('eatenAt' in record) return validateMeal(record, now.getTime());
  if ('startDate' in record) return validateMedication(record);
  if ('answers' in record) return validateAnswers(record.kind, record.answers);
  if (!('isSelf' in record)) return [];
  const today = formatLocalDate(now);
  return [...validateProfile(record, today), ...validateLinkCode(state, account, record)];
}

function isSecondSelfProfile(account: Account, record: AnyRecord): boolean {
  const selfProfile = account.listRecords('profiles').find(({ isSelf }) => isSelf);
  return 'isSelf' in record && record.isSelf && (selfProfile?.id ?? record.id) !== record.id;
}

export function putRecord(
  state: ServerState,
  account: Account,
  resource: Resource,
  record: AnyRecord,
): ApiResponse {
  const issues = state.issuesByRecordId.get(record.id) ?? validateRecord(state, account, record);
  if (issues.length > 0) return createProblem(422, issues);
  if (listParentIds(record).some((id) => !account.findRecord(id))) return createProblem(404);
  if (resource === 'profiles' && isSecondSelfProfile(account, record)) return createProblem(409);
  const updatedAt = resolveEditTime(state, record.updatedAt);
  return createOkResponse(account.putRecord(resource, { ...record, updatedAt }));
}

export function putBatch(
  state: ServerState,
  account: Account,
  resource: Resource,
  items: AnyRecord[],
): ApiResponse {
  const results = items.map((item) => {
    const { status, data } = putRecord(state, account, resource, item);
    const errors = status === 422 ? (data as { errors: unknown }).errors : undefined;
    return { id: item.id, status, errors };
  });
  return createOkResponse({ results });
}

export function deleteRecord(
  state: ServerState,
  account: Account,
  resource: Resource,
  id: string,
  deletedAt: Timestamp | undefined,
): ApiResponse {
  const record = account.findRecord(id);
  if (record && 'isSelf' in record && record.isSelf) return createProblem(409);
  account.deleteRecord(resource, id, resolveEditTime(state, deletedAt));
  return NO_CONTENT;
}

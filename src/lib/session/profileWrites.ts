import { v4 as createUuid } from 'uuid';

import { formatTimestamp } from '../../../server/src/domain/dates';
import type { FieldIssue } from '../../../server/src/domain/issues';
import { normalizeLinkCode } from '../../../server/src/domain/linkCodes';
import type { Profile } from '../../../server/src/domain/records';
import { ApiError, hasStatus, isUnreachable } from '../../api/errors';
import { putProfile } from '../../api/records';
import { StoreError } from '../storage/errors';
import type { Draft } from '../storage/types';
import type { Session } from './session';

export type SaveProfileOutcome =
  | { status: 'saved'; profile: Profile }
  | { status: 'invalid'; issues: FieldIssue[] }
  | { status: 'rateLimited'; retryAfterSeconds: number | null }
  | { status: 'offline' };

export type SelfProfileFields = Pick<Profile, 'name'> & Partial<Pick<Profile, 'birthDate' | 'sex'>>;

/** Saves on the device only what the server has accepted. */
async function saveOnline({ client, store }: Session, draft: Draft<'profiles'>): Promise<Profile> {
  const accepted = await putProfile(client, draft);
  if (!accepted) throw new StoreError('parentDeleted', `Profile ${draft.id} is deleted`);
  // The queued copy replaces an older queued version, and a running pull cannot overwrite it.
  return store.saveRecord('profiles', draft, accepted);
}

/** Needs a connection only for a new link code, which the server must verify. */
export async function saveProfile(
  session: Session,
  draft: Draft<'profiles'>,
  previous: Profile | null,
): Promise<SaveProfileOutcome> {
  const clinicalLinkCode = draft.clinicalLinkCode && normalizeLinkCode(draft.clinicalLinkCode);
  if (draft.clinicalLinkCode && !clinicalLinkCode) {
    return { status: 'invalid', issues: [{ field: 'clinicalLinkCode', code: 'unknownLinkCode' }] };
  }
  const normalizedDraft = { ...draft, clinicalLinkCode: clinicalLinkCode || null };
  try {
    const profile =
      clinicalLinkCode && clinicalLinkCode !== previous?.clinicalLinkCode
        ? await saveOnline(session, normalizedDraft)
        : await session.store.saveRecord('profiles', normalizedDraft, previous);
    return { status: 'saved', profile };
  } catch (error) {
    if (hasStatus(error, 422)) return { status: 'invalid', issues: error.issues };
    if (isUnreachable(error)) return { status: 'offline' };
    if (!hasStatus(error, 429)) throw error;
    return { status: 'rateLimited', retryAfterSeconds: error.retryAfterSeconds };
  }
}

/** Online, because an account has one self profile. If it exists already, that one is pulled. */
export async function createSelfProfile(
  session: Session,
  { name, birthDate = null, sex = 'unset' }: SelfProfileFields,
  now: Date,
): Promise<Profile> {
  try {
    return await saveOnline(session, {
      id: createUuid(),
      isSelf: true,
      name,
      birthDate,
      sex,
      relation: 'self',
      clinicalLinkCode: null,
      healthStoreLinked: false,
      createdAt: formatTimestamp(now),
    });
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    await session.sync.syncNow();
    const existing = (await session.store.listProfiles()).find((profile) => profile.isSelf);
    if (!existing) throw new ApiError('unreachable');
    return existing;
  }
}

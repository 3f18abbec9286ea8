import type { CareWish, Prescription, TestResult } from '../../server/src/domain/clinical';
import type { FieldIssue } from '../../server/src/domain/issues';
import type { Clock } from '../../src/platform/services';
import { Account } from './account';

export interface Patient {
  patientName: string;
  tests: TestResult[];
  prescriptions: Prescription[];
  careWishes: CareWish[];
}

export interface ServerSession {
  email: string;
  accessTokens: Set<string>;
  refreshToken: string;
}

export interface ServerState {
  clock: Clock;
  accountsByEmail: Map<string, Account>;
  deletedAccountIds: Set<string>;
  sessions: ServerSession[];
  patientsByLinkCode: Map<string, Patient>;
  /** Each write of one of these ids is a 422. */
  issuesByRecordId: Map<string, FieldIssue[]>;
  epoch: number;
}

export function getOrCreateAccount(state: ServerState, email: string): Account {
  const account = state.accountsByEmail.get(email) ?? new Account();
  state.accountsByEmail.set(email, account);
  return account;
}

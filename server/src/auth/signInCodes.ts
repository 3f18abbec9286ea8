import { randomInt } from 'node:crypto';
import type { Queryable } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../domain/signIn.ts';
import { createValidationError, HttpError } from '../http/httpError.ts';
import type { Language } from '../languages.ts';
import {
  assertBelowLimit,
  consumeLimit,
  countEvent,
  refundLimit,
  type RateLimit,
} from '../rateLimits.ts';
import { createCodeMail, type CodePurpose } from './codeMail.ts';
import { attemptCode, deleteCode, upsertCode } from './codeRepository.ts';
import type { Keys } from './keys.ts';

const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxCount: 5, windowMinutes: 15 };
const CODES_PER_IP: RateLimit = { name: 'codesPerIp', maxCount: 300, windowMinutes: 60 };
const FAILED_ATTEMPTS: RateLimit = { name: 'failedAttempts', maxCount: 20, windowMinutes: 24 * 60 };

interface CodeRequest {
  /** Normalized. */
  email: string;
  language: Language;
  purpose: CodePurpose;
  ipAddress: string;
}

interface CodeAttempt {
  /** Normalized. */
  email: string;
  code: string;
  purpose: CodePurpose;
}

/** Includes the purpose, so that a code for one purpose is wrong for the other. */
function hashCode(keys: Keys, { email, code, purpose }: CodeAttempt): string {
  return keys.hashValue(`${purpose} ${email} ${code}`);
}

/** Mails a new code, whether or not the address has an account. Throws a 429 or a 503. */
export async function requestCode(
  { database, keys, mailer }: Dependencies,
  { email, language, purpose, ipAddress }: CodeRequest,
): Promise<void> {
  const emailHash = keys.hashValue(email);
  await consumeLimit(database, CODES_PER_IP, keys.hashValue(ipAddress));
  await consumeLimit(database, CODES_PER_EMAIL, emailHash);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.send(createCodeMail(email, code, language, purpose));
  } catch (error) {
    // Retries during an outage must not lock the address out afterwards.
    await refundLimit(database, CODES_PER_EMAIL, emailHash);
    throw new HttpError(503, 'The mail server did not accept the message', { cause: error });
  }
  // Stored only now, so that a failed delivery leaves the previous code valid.
  const expiresAt = new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000);
  await upsertCode(database, emailHash, hashCode(keys, { email, code, purpose }), expiresAt);
}

/** Invalidates the code and runs `work` in the same transaction. Throws a 422 or a 429. */
export async function consumeCode<T>(
  { database, keys }: Dependencies,
  attempt: CodeAttempt,
  work: (transaction: Queryable) => Promise<T>,
): Promise<T> {
  const emailHash = keys.hashValue(attempt.email);
  const codeHash = hashCode(keys, attempt);
  // A failure is returned and thrown after the commit, because a rollback would undo its count.
  const outcome = await database.transaction(async (transaction) => {
    const isMatch = await attemptCode(transaction, emailHash, codeHash, MAX_ATTEMPT_COUNT);
    await assertBelowLimit(transaction, FAILED_ATTEMPTS, emailHash);
    if (!isMatch) {
      await countEvent(transaction, FAILED_ATTEMPTS, emailHash);
      return null;
    }
    await deleteCode(transaction, emailHash);
    return { result: await work(transaction) };
  });
  if (!outcome) throw createValidationError([{ field: 'code', code: 'invalidCode' }]);
  return outcome.result;
}

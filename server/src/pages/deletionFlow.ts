import { z } from 'zod';
import { deleteAccountByEmail } from '../auth/accounts.ts';
import { consumeCode, requestCode } from '../auth/signInCodes.ts';
import { DatabaseUnavailableError } from '../db/errors.ts';
import type { Dependencies } from '../dependencies.ts';
import { normalizeEmail, normalizeSignInCode } from '../domain/signIn.ts';
import { HttpError } from '../http/httpError.ts';
import type { Language } from '../languages.ts';
import { PAGE_TEXT } from './text.ts';

/** A missing or repeated field reads as empty, and so gets that field's message. */
export const deletionFormSchema = z.object({
  action: z.enum(['send', 'resend', 'delete']).catch('send'),
  email: z.string().catch(''),
  code: z.string().catch(''),
  confirmation: z.string().catch(''),
});

type DeletionForm = z.infer<typeof deletionFormSchema>;

export interface DeletionError {
  status: number;
  /** `form` is a failure that no field caused. */
  field: 'email' | 'code' | 'confirmation' | 'form';
  message: string;
}

/** The server keeps no state between steps: each form carries the address. */
export interface DeletionState {
  step: 'email' | 'code' | 'deleted' | 'notFound';
  email: string;
  code?: string;
  isConfirmed?: boolean;
  error?: DeletionError;
}

function toDeletionError(error: unknown, language: Language): DeletionError {
  const { errors } = PAGE_TEXT[language].deletion;
  if (error instanceof HttpError && error.status === 422) {
    return { status: 422, field: 'code', message: errors.invalidCode };
  }
  if (error instanceof HttpError && error.status === 429) {
    const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return { status: 429, field: 'form', message: errors.formatRateLimit(minutes) };
  }
  if (error instanceof HttpError || error instanceof DatabaseUnavailableError) {
    return { status: 503, field: 'form', message: errors.unavailable };
  }
  throw error;
}

async function deleteAccount(
  dependencies: Dependencies,
  state: DeletionState,
  language: Language,
): Promise<DeletionState> {
  const { errors } = PAGE_TEXT[language].deletion;
  const { email, isConfirmed } = state;
  const code = normalizeSignInCode(state.code ?? '');
  if (code === null) {
    return { ...state, error: { status: 422, field: 'code', message: errors.invalidCode } };
  }
  if (!isConfirmed) {
    return { ...state, error: { status: 422, field: 'confirmation', message: errors.unconfirmed } };
  }
  const attempt = { email, code, purpose: 'accountDeletion' } as const;
  // The code proves ownership of the address, so the page may now say that it has no account.
  return consumeCode(dependencies, attempt, async (transaction) => {
    const isDeleted = await deleteAccountByEmail(transaction, dependencies.keys, email);
    return { step: isDeleted ? 'deleted' : 'notFound', email };
  });
}

/** Performs the action of a submitted form and returns what to show next. */
export async function submitDeletionForm(
  dependencies: Dependencies,
  form: DeletionForm,
  { language, ipAddress }: { language: Language; ipAddress: string },
): Promise<DeletionState> {
  const email = normalizeEmail(form.email);
  if (email === null) {
    const message = PAGE_TEXT[language].deletion.errors.invalidEmail;
    return { step: 'email', email: form.email, error: { status: 422, field: 'email', message } };
  }
  const step = form.action === 'send' ? 'email' : 'code';
  const state = { step, email, code: form.code, isConfirmed: form.confirmation === 'yes' } as const;
  try {
    if (form.action === 'delete') return await deleteAccount(dependencies, state, language);
    await requestCode(dependencies, { email, language, purpose: 'accountDeletion', ipAddress });
    return { step: 'code', email };
  } catch (error) {
    const deletionError = toDeletionError(error, language);
    if (deletionError.status === 503) {
      dependencies.logger.error({ error }, 'Account deletion failed');
    }
    return { ...state, error: deletionError };
  }
}

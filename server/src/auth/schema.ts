import { z } from 'zod';
import type { IssueCode } from '../domain/issues.ts';
import { normalizeEmail, normalizeSignInCode } from '../domain/signIn.ts';
import { defaultToNull, idSchema, textSchema } from '../http/schemas.ts';
import { LANGUAGES } from '../languages.ts';

const MAX_CONSENT_VERSION_LENGTH = 100;

function createNormalizingSchema(
  normalize: (text: string) => string | null,
  code: IssueCode,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const normalized = normalize(text);
    if (normalized !== null) return normalized;
    context.addIssue({ code: 'custom', params: { code } });
    return z.NEVER;
  });
}

const emailSchema = createNormalizingSchema(normalizeEmail, 'invalidEmail');

const codeSchema = createNormalizingSchema(normalizeSignInCode, 'invalidCode');

export const codeRequestSchema = z
  .object({ email: emailSchema, language: z.enum(LANGUAGES).nullish() })
  .meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    consentVersion: defaultToNull(textSchema.max(MAX_CONSENT_VERSION_LENGTH)),
  })
  .meta({ id: 'CodeVerification' });

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const accountStatusRequestSchema = z.object({ accountId: idSchema });

export const accountStatusSchema = z
  .object({ isDeleted: z.boolean() })
  .meta({ id: 'AccountStatus' });

export const mailSenderSchema = z.object({ address: z.string() });

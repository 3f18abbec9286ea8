import { z } from 'zod';

import { normalizeEmail, normalizeSignInCode } from '../../../server/src/domain/signIn';
import { createNormalizedText } from '../../lib/forms/normalizedText';

export const emailFormSchema = z.object({
  email: createNormalizedText(normalizeEmail, 'invalidEmail'),
});

export const codeFormSchema = z.object({
  code: createNormalizedText(normalizeSignInCode, 'invalidCode'),
});

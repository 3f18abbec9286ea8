export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// The local part allows dots anywhere, as old Japanese carrier addresses have them.
const EMAIL_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]{1,64}@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

/** The trimmed, lower-case, half-width form of `text`, or `null` if it is not an address. */
export function normalizeEmail(text: string): string | null {
  const email = text.normalize('NFKC').trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** The half-width digits of `text`, or `null` if it is not a sign-in code. */
export function normalizeSignInCode(text: string): string | null {
  const code = text.normalize('NFKC').replace(/\s/g, '');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Crockford's base32 alphabet. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LINK_CODE_LENGTH = 12;

const LINK_CODE_PATTERN = new RegExp(`^[${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}$`);
// A Japanese keyboard produces the long vowel mark (U+30FC) for the hyphen key.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc]/g;

/** The canonical `XXXX-XXXX-XXXX` form of `text` in any case, width or spacing, or `null`. */
export function normalizeLinkCode(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!LINK_CODE_PATTERN.test(characters)) return null;
  return `${characters.slice(0, 4)}-${characters.slice(4, 8)}-${characters.slice(8)}`;
}

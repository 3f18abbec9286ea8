/** The canonical form of a patient number. Leading zeros are dropped, because Excel drops them. */
export function normalizePatientNumber(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/^0+(?=\d+$)/, '');
}

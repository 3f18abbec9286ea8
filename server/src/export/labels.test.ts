import { expect, test } from 'vitest';
import { CSV_FILE_NAMES, LABELS } from './labels.ts';

test.each(CSV_FILE_NAMES)('gives %s the same number of headers in both languages', (name) => {
  expect(LABELS.ja.headers[name]).toHaveLength(LABELS.en.headers[name].length);
});

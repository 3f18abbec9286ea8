import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { createRow, createSummary, createTableSection } from '../../test/visitSummaryFactories.ts';
import { readPageTexts } from '../../test/pdfText.ts';
import { SUMMARY_LIMITS } from '../domain/visitSummary.ts';

const DISTINCT_KANJI = String.fromCodePoint(
  ...Array.from({ length: 3_000 }, (_, index) => 0x4e00 + index),
);

const server = useTestServer();

async function postSummary(overrides = {}) {
  const account = await server.createAccount();
  return account.post('/visit-summary', createSummary(overrides)).responseType('blob');
}

describe('POST /visit-summary', () => {
  test('returns the document as a PDF', async () => {
    const response = await postSummary();
    expect(response.type).toBe('application/pdf');
    expect(await readPageTexts(response.body)).toEqual([expect.stringContaining('HbA1c')]);
  });

  test('requires an access token', async () => {
    expect((await server.post('/visit-summary', createSummary())).status).toBe(401);
  });

  test('logs nothing of the document', async () => {
    await postSummary();
    await expect.poll(() => server.logLines.at(-1)).toContain('/visit-summary');
    expect(server.logLines.join()).not.toMatch(/山田|HbA1c/);
  });

  test.each([
    ['too many rows', Array(SUMMARY_LIMITS.rowCount + 1).fill(createRow('a'))],
    ['an oversize cell', [createRow('a'.repeat(SUMMARY_LIMITS.cellLength + 1))]],
    ['too much text', Array(4).fill(createRow('a', 'a'.repeat(SUMMARY_LIMITS.noteLength)))],
    ['3,000 distinct kanji', [createRow('', DISTINCT_KANJI)]],
    ['a row with a missing cell', [{ cells: [], note: null }]],
    ['100,000 invalid rows', Array(100_000).fill({})],
  ])('refuses a table with %s', async (_description, rows) => {
    expect((await postSummary({ sections: [createTableSection(rows)] })).status).toBe(422);
  });
});

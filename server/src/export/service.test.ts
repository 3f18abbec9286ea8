import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { insertHeartRates, readArchive } from '../../test/exportFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { exportProfile } from './service.ts';

const VITAL_COUNT = 20_000;
const FORMATS = ['csv', 'fhir'];
const server = useTestServer();

/** Starts an export that nothing reads yet. `onVitalPage` runs before each page is selected. */
async function startExport(format, onVitalPage = () => undefined) {
  const account = await server.createAccount();
  await insertHeartRates(server.database, account, VITAL_COUNT);
  let pageCount = 0;
  const observeQueries = (transaction) => ({
    async query(sql, values) {
      if (sql.includes('FROM vitals')) onVitalPage((pageCount += 1));
      return transaction.query(sql, values);
    },
  });
  const database = {
    transaction: (work) =>
      server.database.transaction((transaction) => work(observeQueries(transaction))),
  };
  const output = new PassThrough();
  const result = exportProfile(database, { ...account, format, language: 'ja' }, output);
  return { account, output, result, getPageCount: () => pageCount };
}

test.each(FORMATS)('stops selecting rows while the %s output is not read', async (format) => {
  const unread = await startExport(format);

  // Without backpressure, the earlier export would have finished before this one does.
  const control = await startExport(format);
  await Promise.all([buffer(control.output), control.result]);

  expect(unread.getPageCount()).toBeLessThan(control.getPageCount());
  await Promise.all([buffer(unread.output), unread.result]);
});

test('writes the records as they were when the export began', async () => {
  const { account, output, result } = await startExport('fhir');
  await once(output, 'readable');
  await server.database.query('DELETE FROM vitals WHERE account_id = $1', [account.accountId]);
  const [bundle] = await Promise.all([json(output), result]);
  expect(bundle.entry).toHaveLength(VITAL_COUNT + 1);
});

test.each([
  ['csv', readArchive],
  ['fhir', async (bytes) => JSON.parse(bytes.toString())],
])('leaves an unreadable %s file when a later page fails', async (format, readFile) => {
  const { output, result } = await startExport(format, (pageCount) => {
    if (pageCount === 5) throw new Error('Connection lost');
  });
  const chunks = [];
  output.on('data', (chunk) => chunks.push(chunk)).on('error', () => undefined);
  await expect(result).rejects.toThrow('Connection lost');
  await expect(readFile(Buffer.concat(chunks))).rejects.toThrow();
});

test.each(FORMATS)('ends the transaction when the %s output closes early', async (format) => {
  const { output, result } = await startExport(format);
  await once(output, 'readable');
  output.destroy();
  await expect(result).rejects.toMatchObject({ code: 'ERR_STREAM_PREMATURE_CLOSE' });
});

import { expect, test } from 'vitest';
import { createEmail } from '../../test/signIn.ts';
import { hasAccount } from '../../test/testAccount.ts';
import { useTestServer } from '../../test/testServer.ts';
import { DatabaseUnavailableError } from './errors.ts';

const server = useTestServer();

const INSERT = 'INSERT INTO accounts (email) VALUES ($1)';

function terminateOwnConnection() {
  return server.database.transaction((transaction) =>
    transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );
}

test('an enqueued statement is committed', async () => {
  const email = createEmail();

  await server.database.transaction(async (transaction) => transaction.enqueue(INSERT, [email]));

  expect(await hasAccount(server.database, email)).toBe(true);
});

test('a rejection rolls back', async () => {
  const email = createEmail();

  const result = server.database.transaction(async (transaction) => {
    await transaction.query(INSERT, [email]);
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await hasAccount(server.database, email)).toBe(false);
});

test('the failure of the last enqueued statement rejects and rolls back', async () => {
  const email = createEmail();

  const result = server.database.transaction(async (transaction) => {
    transaction.enqueue(INSERT, [email]);
    transaction.enqueue(INSERT, [email]);
  });

  await expect(result).rejects.toThrow('duplicate key');
  expect(await hasAccount(server.database, email)).toBe(false);
});

test('the first failure is reported, not those that it causes', async () => {
  const result = server.database.transaction(async (transaction) => {
    transaction.enqueue('SELECT 1 / 0');
    await transaction.query('SELECT 1');
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('a statement after the end of the transaction is refused', async () => {
  const ended = await server.database.transaction(async (transaction) => transaction);

  await expect(ended.query('SELECT 1')).rejects.toThrow('has ended');
});

test('a terminated connection rejects as unavailable', async () => {
  await expect(terminateOwnConnection()).rejects.toThrow(DatabaseUnavailableError);
});

test('the pool replaces a terminated connection', async () => {
  await Promise.allSettled([terminateOwnConnection()]);

  expect(await server.database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

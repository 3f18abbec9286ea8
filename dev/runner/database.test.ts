import { checkDatabaseServer, getDatabaseUrl } from './database';
import { findFreePort } from './ports';

function setDatabaseUrl(url: string) {
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: url });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['postgres://user:secret@db:5433', 'postgres://user:secret@db:5433/ayumi_dev'],
  ['postgresql://db/production?sslmode=require', 'postgresql://db/ayumi_dev?sslmode=require'],
  ['postgresql://user@/postgres?host=/tmp', 'postgresql://user@/ayumi_dev?host=/tmp'],
])('DATABASE_URL %s keeps its server and takes the given database name', (url, expectedUrl) => {
  setDatabaseUrl(url);

  expect(getDatabaseUrl('ayumi_dev')).toBe(expectedUrl);
});

test('an unreachable server is reported with its fix', async () => {
  setDatabaseUrl(`postgresql://127.0.0.1:${await findFreePort()}`);

  await expect(checkDatabaseServer()).rejects.toThrow('Start PostgreSQL 15 or later');
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { FIND_CHECK_VERSIONS } from '../checks/repository.ts';
import { FIND_DOSE_LOG_VERSIONS } from '../dose-logs/repository.ts';
import { FIND_MEAL_VERSIONS } from '../meals/repository.ts';
import { FIND_VITAL_VERSIONS } from '../vitals/repository.ts';

const server = useTestServer();

test.each([
  ['vitals', FIND_VITAL_VERSIONS],
  ['meals', FIND_MEAL_VERSIONS],
  ['checks', FIND_CHECK_VERSIONS],
  ['dose_logs', FIND_DOSE_LOG_VERSIONS],
])('before %s have statistics, an id is found by the primary key', async (table, sql) => {
  const plan = await server.database.query(`EXPLAIN ${sql}`, [randomUUID(), [randomUUID()], table]);

  expect(JSON.stringify(plan)).toContain(`${table}_pkey`);
});

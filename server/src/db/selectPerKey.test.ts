import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { findCheckRows } from '../checks/repository.ts';
import { findDoseLogRows } from '../dose-logs/repository.ts';
import { findMealRows } from '../meals/repository.ts';
import { findVitalRows } from '../vitals/repository.ts';

const server = useTestServer();

test.each([
  ['vitals', findVitalRows],
  ['meals', findMealRows],
  ['checks', findCheckRows],
  ['dose-logs', findDoseLogRows],
])('before %s have statistics, an id is found by the primary key', async (_resource, findRows) => {
  const explainQuery = (sql, values) => server.database.query(`EXPLAIN ${sql}`, values);

  const plan = await findRows({ query: explainQuery }, randomUUID(), [randomUUID()]);

  expect(JSON.stringify(plan)).toContain('_pkey');
});

import { formatLocalDate } from '../../server/src/domain/dates';
import { signIn } from '../runner/apiClient';
import type { Backend } from '../runner/backend';
import { queryDatabase } from '../runner/database';
import { HANA_PATIENT, SPARE_PATIENT } from './patients';
import { seedDemoAccount } from './seedAccount';
import { seedPatient } from './seedClinical';

const DEMO_EMAIL = 'demo@ayumi.example';

export interface Demo {
  email: string;
  spareLinkCode: string;
}

async function seedDemo(backend: Backend): Promise<Demo> {
  const now = new Date();
  const today = formatLocalDate(now);
  const [hanaLinkCode, spareLinkCode] = await Promise.all([
    seedPatient(backend, HANA_PATIENT, today),
    seedPatient(backend, SPARE_PATIENT, today),
  ]);
  await seedDemoAccount(await signIn(backend, DEMO_EMAIL), hanaLinkCode, now);
  // The panel would show the code that this sign-in has used up.
  backend.mailbox.deleteAllMail();
  return { email: DEMO_EMAIL, spareLinkCode };
}

/** The row in `dev_demo` marks a completed seed, so an interrupted one runs again. */
export async function seedDemoOnce(backend: Backend): Promise<Demo> {
  const { databaseName } = backend;
  await queryDatabase(databaseName, 'CREATE TABLE IF NOT EXISTS dev_demo (demo jsonb NOT NULL)');
  const [row] = await queryDatabase<{ demo: Demo }>(databaseName, 'SELECT demo FROM dev_demo');
  if (row) return row.demo;

  console.log('Seeding the demo account...');
  const demo = await seedDemo(backend);
  await queryDatabase(databaseName, 'INSERT INTO dev_demo VALUES ($1)', [demo]);
  return demo;
}

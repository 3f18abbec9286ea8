import { Client } from 'pg';

import type { Backend } from '../../dev/runner/backend';
import { getDatabaseUrl } from '../../dev/runner/database';
import { CONSENT_VERSION } from '../../server/src/domain/privacyPolicy';
import { startTestBackend } from '../support/startTestBackend';
import { SimulatedDevice } from './simulatedDevice';

/** Parents first. Deleting from `profiles` cascades to all but `tombstones`. */
const RECORD_TABLES = [
  'profiles',
  'medications',
  'vitals',
  'dose_logs',
  'meals',
  'checks',
  'point_events',
  'tombstones',
];

const DELETE_RECORDS_SQL = 'DELETE FROM profiles; DELETE FROM tombstones;';
const RESET_EPOCH_SQL = 'UPDATE database_epoch SET epoch = gen_random_uuid();';

/** The real server, with direct access to its database. */
export interface SyncBackend extends Backend {
  /** A new device that has signed in with a mailed code. */
  signInDevice(email: string): Promise<SimulatedDevice>;
  /** Restores as from a backup that is older than the account of `email`. */
  restoreWithoutAccount(email: string): Promise<void>;
  deleteAllRecords(): Promise<void>;
  /** Copies the record tables. Sessions are not part of the copy. */
  createBackup(): Promise<void>;
  /** Puts the copy back, and regenerates the epoch as the documented restore does. */
  restoreBackup(): Promise<void>;
}

function joinTableStatements(getSql: (table: string) => string): string {
  return RECORD_TABLES.map(getSql).join('');
}

export async function startSyncBackend(): Promise<SyncBackend> {
  const backend = await startTestBackend({
    RATE_LIMIT_PER_MINUTE: '1000000',
    // No test here ends PostgreSQL, so a commit need not wait for the disk.
    PGOPTIONS: '-c synchronous_commit=off',
  });
  const database = new Client({ connectionString: getDatabaseUrl(backend.databaseName) });
  await database.connect();
  const runSql = async (sql: string): Promise<void> => void (await database.query(sql));
  await runSql(`
    SET synchronous_commit = off;
    CREATE TABLE backup_accounts (LIKE accounts);
    ${joinTableStatements((table) => `CREATE TABLE backup_${table} (LIKE ${table});`)}`);

  return {
    ...backend,
    async signInDevice(email) {
      const device = new SimulatedDevice(backend.api.url);
      await device.manager.start();
      await device.manager.requestCode({ email });
      const code = backend.mailbox.getLatestCode(email);
      await device.manager.verifyCode({ email, code, consentVersion: CONSENT_VERSION });
      return device;
    },
    async restoreWithoutAccount(email) {
      await database.query('DELETE FROM accounts WHERE email = $1', [email]);
      await runSql(RESET_EPOCH_SQL);
    },
    deleteAllRecords: () => runSql(DELETE_RECORDS_SQL),
    createBackup: () =>
      runSql(`
        DELETE FROM backup_accounts;
        INSERT INTO backup_accounts TABLE accounts;
        ${joinTableStatements((table) => `DELETE FROM backup_${table};`)}
        ${joinTableStatements((table) => `INSERT INTO backup_${table} TABLE ${table};`)}`),
    restoreBackup: () =>
      runSql(`
        ${DELETE_RECORDS_SQL}
        ${joinTableStatements((table) => `INSERT INTO ${table} TABLE backup_${table};`)}
        UPDATE accounts SET change_sequence = backup.change_sequence
          FROM backup_accounts backup WHERE backup.id = accounts.id;
        ${RESET_EPOCH_SQL}`),
    async stop() {
      await database.end();
      await backend.stop();
    },
  };
}

import { replaceEpoch } from '../changes/repository.ts';
import { loadDatabaseUrl } from '../config.ts';
import { withDatabase } from '../db/database.ts';
import { runCommand } from '../operatorError.ts';

await runCommand(async () => {
  await withDatabase(loadDatabaseUrl(process.env), replaceEpoch);
  console.log('Replaced the epoch. Each device sends its records again at its next sync.');
});

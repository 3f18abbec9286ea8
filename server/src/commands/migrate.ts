import { loadDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runCommand } from '../operatorError.ts';

await runCommand(async () => {
  const names = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});

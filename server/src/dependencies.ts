import type { Authenticator } from './auth/authenticate.ts';
import type { Keys } from './auth/keys.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';

export interface Dependencies {
  authenticateRequest: Authenticator;
  config: Config;
  database: Database;
  keys: Keys;
  logger: Logger;
  mailer: Mailer;
}

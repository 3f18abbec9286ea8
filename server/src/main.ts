import { loadConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { runCommand } from './operatorError.ts';
import { startServer } from './server.ts';

function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  logger.info({ url: server.url }, 'Listening');
  await waitForTerminationSignal();
  await server.close();
  logger.info('Stopped');
});

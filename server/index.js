// `npm start`: reads the settings, builds the real dependencies, and serves until SIGTERM or SIGINT.
import { pino } from 'pino';
import { createApp } from './app.js';
import { createPool } from './database/pool.js';
import { createMediaStore } from './files/mediaStore.js';
import { startHttpServer } from './http/httpServer.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { CommandError, runCommand } from './scripts/command.js';
import { assertDatabaseMigrated } from './scripts/connection.js';
import { readServerSettings } from './settings.js';

function createLogger(level) {
  // Without a listener, a log file on a full disk would end the process. The line is dropped instead.
  process.stdout.on('error', () => {});
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, process.stdout);
}

/** The listeners stay installed: a signal to the process group arrives twice, because npm also forwards it. */
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

function startShutdownTimer(timeoutSeconds, logger) {
  const timer = setTimeout(() => {
    logger.error({ timeoutSeconds }, 'SHUTDOWN_TIMEOUT_SECONDS elapsed; aborting the remaining requests');
    process.exit(1);
  }, timeoutSeconds * 1000);
  timer.unref();
}

await runCommand(async () => {
  const settings = readServerSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  const mediaStore = createMediaStore(settings.MEDIA_DIRECTORY);
  await mediaStore.prepareDirectory().catch((cause) => {
    throw new CommandError('MEDIA_DIRECTORY is not writable', cause);
  });
  const pool = createPool({ databaseUrl: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE, logger });
  await assertDatabaseMigrated(pool);
  const mailer = createSmtpMailer({ smtpUrl: settings.SMTP_URL, mailFrom: settings.MAIL_FROM });

  const { HOST: host, PORT: port, TRUST_PROXY: trustProxy, tlsOptions } = settings;
  const { app, socketServer } = createApp({ pool, mailer, mediaStore, logger, trustProxy });
  const server = await startHttpServer({ app, socketServer, host, port, tlsOptions }).catch((cause) => {
    throw new CommandError(`Cannot listen on HOST ${host} and PORT ${port}`, cause);
  });
  const stopSignal = waitForStopSignal();
  logger.info({ host, port: server.port, protocol: tlsOptions ? 'https' : 'http' }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server draining');
  startShutdownTimer(settings.SHUTDOWN_TIMEOUT_SECONDS, logger);
  await server.close();
  await pool.end();
  logger.info('Server stopped');
});

// `npm run create-admin`: creates an admin, who can then sign in and invite the other users.
import { parseArgs } from 'node:util';
import { invitationSchema } from '@cellhaul/domain';
import { insertAuditRecords } from '../audit/queries.js';
import { translateDatabaseError } from '../database/errors.js';
import { databaseSettingsSchema, readSettings } from '../settings.js';
import { insertUser } from '../users/queries.js';
import { createInvitationAuditRecord } from '../users/service.js';
import { CommandError, runCommand } from './command.js';
import { runWithDatabase } from './connection.js';

const USAGE = 'Usage: npm run create-admin -- --email <address> --name "<name>"';

function readOptions() {
  try {
    return parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } }).values;
  } catch (error) {
    throw new CommandError(`${error.message}\n${USAGE}`);
  }
}

function parseAdminFields(options) {
  const result = invitationSchema.safeParse({ ...options, role: 'admin' });
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `--${path[0]}: ${message}`);
  throw new CommandError([...messages, USAGE].join('\n'));
}

/** No user runs the command, so the audit record names the new admin as its author. */
async function createAdmin(transaction, fields) {
  const admin = await insertUser(transaction, fields).catch((error) => {
    if (translateDatabaseError(error)?.code !== 'EMAIL_ALREADY_INVITED') throw error;
    throw new CommandError(`--email: a user with the address ${fields.email} already exists. Nothing was changed.`);
  });
  await insertAuditRecords(transaction, admin, [createInvitationAuditRecord(admin)]);
}

await runCommand(async () => {
  const fields = parseAdminFields(readOptions());
  const settings = readSettings(databaseSettingsSchema, process.env);
  await runWithDatabase(settings.DATABASE_URL, (database) =>
    database.runInTransaction((transaction) => createAdmin(transaction, fields)),
  );
  console.log(`Created the admin ${fields.name}. Sign in to the app as ${fields.email}.`);
});

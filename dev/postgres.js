// Creates the development database, and explains what to set when PostgreSQL is not usable.
import { CommandError } from '@cellhaul/server/scripts/command.js';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MINIMUM_MAJOR_VERSION = 15;
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const ADVICE =
  'Set DATABASE_URL to a login that may create databases, as in postgres://USER:PASSWORD@localhost:5432/cellhaul_dev';

function createConnectionError({ host, port, user }, error) {
  // pg itself raises the SASL error, when the server asks for a password and the URL has none.
  const isRefused = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
  const problem = isRefused
    ? `PostgreSQL at ${host}:${port} refused the login "${user}" (${error.message}).`
    : `PostgreSQL is not reachable at ${host}:${port} (${error.code ?? error.message}). Check that it is running.`;
  return Object.assign(new CommandError(`${problem}\n${ADVICE}`), { code: error.code });
}

async function queryRow(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect().catch((error) => {
      throw createConnectionError(client, error);
    });
    const { rows } = await client.query(statement);
    return rows[0];
  } finally {
    await client.end();
  }
}

async function createEmptyDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  const identifier = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
  url.pathname = 'postgres';
  try {
    await queryRow(url.href, `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new CommandError(`The PostgreSQL login may not create the database ${identifier}.\n${ADVICE}`);
  }
}

async function assertDatabaseUsable(databaseUrl) {
  const { name, majorVersion, tableNames } = await queryRow(
    databaseUrl,
    `SELECT current_database() AS name, current_setting('server_version_num')::integer / 10000 AS "majorVersion",
            ARRAY(SELECT relname::text FROM pg_stat_user_tables WHERE relname <> 'migrations') AS "tableNames"`,
  );
  if (majorVersion < MINIMUM_MAJOR_VERSION) {
    throw new CommandError(`PostgreSQL ${MINIMUM_MAJOR_VERSION} or later is required, not ${majorVersion}.\n${ADVICE}`);
  }
  // A shell often has DATABASE_URL set for another project.
  if (tableNames.length > 0 && !tableNames.includes('unit_codes')) {
    throw new CommandError(
      `The database "${name}" holds another application's tables, and was not changed.\n${ADVICE}`,
    );
  }
}

/** Creates the database at `databaseUrl` unless it exists. Throws unless it is then empty or a Cellhaul database. */
export async function ensureDatabase(databaseUrl) {
  try {
    await assertDatabaseUsable(databaseUrl);
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    await createEmptyDatabase(databaseUrl);
    await assertDatabaseUsable(databaseUrl);
  }
}

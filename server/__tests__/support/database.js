// Creates a temporary database for one test file.
import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause) => {
    const message = `The tests need PostgreSQL at ${client.host}:${client.port}. Set DATABASE_URL to a login that may create databases.`;
    throw new Error(message, { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** By default the database is empty: no migration has run. */
export async function createTestDatabase(templateName = 'template0') {
  const databaseName = `cellhaul_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () => runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

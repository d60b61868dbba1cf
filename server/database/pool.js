// Creates the PostgreSQL connection pool, with column types parsed as the API returns them.
import pg from 'pg';

export const DEFAULT_POOL_SIZE = 20;

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 120_000;
// A host that fails sends no TCP reset. This timeout frees the client of a lost database, and the locks of a lost server.
// It exceeds STATEMENT_TIMEOUT_MS because it cancels nothing: a ROLLBACK would queue behind the blocked statement.
const PEER_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;
// JIT compilation costs these statements more than it saves. The default random_page_cost of 4 describes a spinning
// disk, and makes the planner read the whole users table for each name.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';
const { DATE, INT8, NUMERIC } = pg.types.builtins;

const types = new pg.TypeOverrides();
// By default pg parses a DATE to local midnight, which shifts the day between time zones.
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export function createPool({ databaseUrl, poolSize = DEFAULT_POOL_SIZE, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: PEER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: PEER_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types,
  });

  // An 'error' event with no listener ends the process. The pool listens only to its idle clients.
  const logConnectionError = (error) => logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

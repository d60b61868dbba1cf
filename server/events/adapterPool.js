// The pool that socket.io's PostgreSQL adapter receives, with its LISTEN connection outside the shared pool.
import pg from 'pg';

/** The adapter never releases a LISTEN client whose connection ended, so each restart would cost `pool` a slot. */
export function createAdapterPool(pool, logError) {
  const pendingQueries = new Set();
  let listenerClient = null;
  let isClosed = false;

  async function connectListener() {
    // The adapter can reconnect twice after one failure, and after it is closed. A rejection would make it retry.
    if (listenerClient || isClosed) return new Promise(() => {});

    const client = new pg.Client(pool.options).on('error', logError);
    listenerClient = client.once('end', () => (listenerClient = null));
    await client.connect().catch(async (error) => {
      await client.end();
      throw error;
    });
    return Object.assign(client, { release: () => client.end() });
  }

  function runQuery(text, values) {
    const query = pool.query(text, values);
    pendingQueries.add(query);
    return query.finally(() => pendingQueries.delete(query));
  }

  /** Waits for the events that are being published, because `pool.end()` discards the queries that it has queued. */
  async function closePool() {
    isClosed = true;
    await Promise.allSettled([...pendingQueries, listenerClient?.end()]);
  }

  return { connect: connectListener, query: runQuery, close: closePool };
}

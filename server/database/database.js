// Runs `sql` statements on the pool or in a transaction, and publishes a transaction's events after its commit.

const statementNamesByText = new Map();

/** A named statement is prepared once per connection. Values are always parameters, so the set of texts is bounded. */
function getStatementName(text) {
  if (!statementNamesByText.has(text)) statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  return statementNamesByText.get(text);
}

function createQueryMethods(client) {
  /** Pass `isPrepared: false` when the best plan depends on the values, as it does for a search pattern. */
  async function queryRows({ text, values }, { isPrepared = true, timeoutMs } = {}) {
    const name = isPrepared ? getStatementName(text) : undefined;
    const result = await client.query({ text, values, name, query_timeout: timeoutMs });
    return result.rows;
  }

  /** Returns the first row, or undefined. */
  async function queryRow(statement, options) {
    const [row] = await queryRows(statement, options);
    return row;
  }

  return { queryRows, queryRow };
}

export function createDatabase({ pool, publishEvents }) {
  /** Calls `operation(transaction)`, and commits unless it throws. */
  async function runInTransaction(operation) {
    const client = await pool.connect();
    const events = [];
    let result;
    try {
      await client.query('BEGIN');
      result = await operation({ ...createQueryMethods(client), addEvent: (event) => events.push(event) });
      // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK, and no error.
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back, because a statement in it failed');
    } catch (error) {
      // ROLLBACK fails only on a lost connection. Releasing with that error removes the client from the pool.
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    client.release();
    if (events.length > 0) publishEvents(events);
    return result;
  }

  return { ...createQueryMethods(pool), runInTransaction };
}

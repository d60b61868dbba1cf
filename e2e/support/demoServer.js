// The test server, with optional demo data and clients for its existing users.
import { createApiClient } from '../../server/__tests__/support/apiClient.js';
import { createTestServer } from '../../server/__tests__/support/testServer.js';
import { startSession } from '../../server/auth/sessions.js';
import { createDatabase } from '../../server/database/database.js';
import { createMediaStore } from '../../server/files/mediaStore.js';
import { findActiveUserByEmail } from '../../server/users/queries.js';
import { seedEmptyDatabase } from '../../dev/demo/seed.js';

/** Returns the result of `createTestServer`, with `signIn(email)`. */
export async function createDemoServer({ hasDemoData = true } = {}) {
  const server = await createTestServer();
  const database = createDatabase({ pool: server.pool });
  try {
    if (hasDemoData)
      await seedEmptyDatabase({ pool: server.pool, mediaStore: createMediaStore(server.mediaDirectory) });
  } catch (error) {
    await server.close();
    throw error;
  }

  /** Returns an API client with a new session, and with `user` and `token`, as `createClient` does. */
  async function signIn(email) {
    const user = await findActiveUserByEmail(database, email);
    if (!user) throw new Error(`No active user has the email ${email}`);
    return { ...createApiClient(server.url, await startSession(database, user.id)), user };
  }

  return { ...server, signIn };
}

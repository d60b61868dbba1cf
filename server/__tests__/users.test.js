// Tests inviting, listing and changing users.
import { ApiError } from '@cellhaul/domain';
import { pino } from 'pino';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { countStatuses, expectApiError, getIds } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { listAllItems } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

const { server, adminClient, managerClient, operationsClient, archiveUnit, seedUnit, queryRows } =
  await createTestContext({ logger: pino({ level: 'silent' }) });

function updateUser(client, user, changes) {
  return client.patch(`/users/${user.id}`, changes);
}

describe('invitations', () => {
  const inviteUser = (email) => adminClient.post('/users', { email, name: 'Invited user', role: 'warehouse' });

  test('stores the address as typed and mails the invitation', async () => {
    const response = await inviteUser('Invited@Example.com');

    expect(response).toMatchObject({
      status: 201,
      body: { email: 'Invited@Example.com', role: 'warehouse', active: true, lastActiveAt: null },
    });
    expect(server.mailer.messages.at(-1).to).toBe('Invited@Example.com');
  });

  test('returns 409 for an address that differs only in case', async () => {
    expectApiError(await inviteUser(managerClient.user.email.toUpperCase()), 409, 'EMAIL_ALREADY_INVITED');
  });

  test('stores nothing when the mail fails, so that the invitation can be repeated', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new ApiError('MAIL_UNAVAILABLE'));

    expectApiError(await inviteUser('retry@example.com'), 503, 'MAIL_UNAVAILABLE');
    expect((await inviteUser('retry@example.com')).status).toBe(201);
  });
});

describe('reading', () => {
  test('lists by name without regard to case, across pages', async () => {
    for (const name of ['Sorted C', 'sorted b', 'Sorted A', 'sorted b'])
      await server.createClient('engineer', { name });

    const users = await listAllItems(managerClient, '/users', { search: 'SORTED', limit: 2 });

    expect(users.map(({ name }) => name)).toEqual(['Sorted A', 'sorted b', 'sorted b', 'Sorted C']);
  });

  describe('filters', async () => {
    const { user: activeEngineer } = await server.createClient('engineer', { name: 'Crew 1' });
    const { user: inactiveEngineer } = await server.createClient('engineer', { name: 'Crew 2' });
    const { user: manager } = await server.createClient('manager', { name: 'Crew 3' });
    await updateUser(adminClient, inactiveEngineer, { active: false });
    const listIds = async (client, filters) =>
      getIds(await listAllItems(client, '/users', { search: 'crew', ...filters }));

    test('lists only active engineers to operations, whatever the filter', async () => {
      expect(await listIds(operationsClient)).toEqual([activeEngineer.id]);
      expect(await listIds(operationsClient, { role: 'manager' })).toEqual([]);
      expect(await listIds(operationsClient, { active: false })).toEqual([]);
    });

    test.each([
      [{ role: 'manager' }, manager],
      [{ active: false }, inactiveEngineer],
    ])('applies %j for a manager', async (filters, expectedUser) => {
      expect(await listIds(managerClient, filters)).toEqual([expectedUser.id]);
    });
  });

  test('counts the assignments that are neither in operation nor archived', async () => {
    const { user } = await server.createClient('engineer');
    await seedUnit({ engineerId: user.id, stage: 'Commissioning' });
    await seedUnit({ engineerId: user.id, stage: 'ActiveOperation' });
    await archiveUnit(await seedUnit({ engineerId: user.id }));

    expect((await managerClient.get(`/users/${user.id}`)).body.openAssignmentCount).toBe(1);
  });

  test('updates lastActiveAt when the user sends a request', async () => {
    const client = await server.createClient('engineer');
    await queryRows('UPDATE users SET last_active_at = NULL WHERE id = $1', [client.user.id]);
    await queryRows("UPDATE sessions SET last_used_at = now() - interval '1 hour' WHERE user_id = $1", [
      client.user.id,
    ]);

    await client.get('/units');

    expect((await managerClient.get(`/users/${client.user.id}`)).body.lastActiveAt).toEqual(expect.any(String));
  });
});

describe('changes', () => {
  test('returns 404 for an unknown user', async () => {
    expectApiError(await updateUser(adminClient, { id: UNKNOWN_ID }, { name: 'Renamed' }), 404, 'USER_NOT_FOUND');
  });

  test('applies a role change to the next request', async () => {
    const client = await server.createClient('manager');

    await updateUser(adminClient, client.user, { role: 'engineer' });

    expectApiError(await client.get('/users'), 403, 'FORBIDDEN');
  });

  test('signs a deactivated user out, and reactivation does not restore the session', async () => {
    const client = await server.createClient('operations');

    await getSuccessBody(updateUser(managerClient, client.user, { active: false }));
    expectApiError(await client.get('/me'), 401, 'UNAUTHENTICATED');

    await getSuccessBody(updateUser(managerClient, client.user, { active: true }));
    expectApiError(await client.get('/me'), 401, 'UNAUTHENTICATED');
  });

  test.each([
    [{ role: 'warehouse' }, 'operations', operationsClient],
    [{ role: 'admin' }, 'manager', managerClient],
    [{ active: false }, 'manager', managerClient],
    [{ active: false }, 'admin', adminClient],
  ])('returns 403 when a manager sends %j for the role %s', async (changes, _role, { user }) => {
    expectApiError(await updateUser(managerClient, user, changes), 403, 'FORBIDDEN');
  });

  test('lets a manager resend an unchanged role', async () => {
    const response = await updateUser(managerClient, operationsClient.user, { name: 'Renamed', role: 'operations' });

    expect(response.body).toMatchObject({ name: 'Renamed', role: 'operations', active: true });
  });
});

describe('the last admin', () => {
  afterEach(async () => {
    await queryRows("UPDATE users SET role = 'manager' WHERE role = 'admin'");
    await queryRows("UPDATE users SET role = 'admin' WHERE id = $1", [adminClient.user.id]);
  });

  test.each([{ active: false }, { role: 'manager' }])(
    'returns 409 for %j when the other admin is inactive',
    async (changes) => {
      const { user: otherAdmin } = await server.createClient('admin');
      await getSuccessBody(updateUser(adminClient, otherAdmin, { active: false }));

      expectApiError(await updateUser(adminClient, adminClient.user, changes), 409, 'LAST_ADMIN');
      expect((await adminClient.get('/me')).body).toMatchObject({ role: 'admin', active: true });
    },
  );

  /** Blocks each write before its commit, at its audit record, until all of `sendWrites` are in progress. */
  async function sendOverlappingWrites(sendWrites) {
    const connection = await server.pool.connect();
    await connection.query('BEGIN; LOCK TABLE audit_records');
    const responses = Promise.all(sendWrites.map((sendWrite) => sendWrite()));
    const statement = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    try {
      await expect.poll(() => queryRows(statement), { timeout: LOCK_WAIT_TIMEOUT_MS }).toHaveLength(sendWrites.length);
    } finally {
      await connection.query('COMMIT');
      connection.release();
    }
    return responses;
  }

  test('keeps one admin when two demote each other concurrently', async () => {
    const otherClient = await server.createClient('admin');

    const responses = await sendOverlappingWrites([
      () => updateUser(adminClient, otherClient.user, { role: 'manager' }),
      () => updateUser(otherClient, adminClient.user, { role: 'manager' }),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});

// Tests sign-in codes, the lockout and sessions.
import { describe, expect, test } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { countStatuses, expectApiError, expectFieldError } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const { server, adminClient, queryRows } = await createTestContext();
const { anonymousClient } = server;

async function createUser() {
  const { user } = await server.createClient('engineer');
  return user;
}

async function requestCode({ email }) {
  await getSuccessBody(anonymousClient.post('/auth/code', { email }));
  return server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode({ email }, code) {
  return anonymousClient.post('/auth/verify', { email, code });
}

function sendWrongCodes(user, validCode, attemptCount) {
  const wrongCode = validCode === '000000' ? '000001' : '000000';
  return sendConcurrently(attemptCount, () => verifyCode(user, wrongCode));
}

function backdateSignInState(user, interval) {
  return queryRows(
    `UPDATE sign_in_codes SET expires_at = expires_at - $2::interval, locked_until = locked_until - $2::interval
     WHERE user_id = $1`,
    [user.id, interval],
  );
}

function backdateSessions(user, interval) {
  const statement = 'UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE user_id = $1';
  return queryRows(statement, [user.id, interval]);
}

describe('sign-in codes', () => {
  test('mails the code to the invited address, typed in any case', async () => {
    const user = await createUser();

    const response = await anonymousClient.post('/auth/code', { email: ` ${user.email.toUpperCase()} ` });

    expect(response.status).toBe(204);
    expect(server.mailer.messages.at(-1)).toMatchObject({ to: user.email, text: expect.stringMatching(/\b\d{6}\b/) });
  });

  test('exchanges the code for a token that authenticates the user', async () => {
    const user = await createUser();

    const { body } = await verifyCode(user, await requestCode(user));
    const response = await createApiClient(server.url, body.token).get('/me');

    expect(body.user).toMatchObject({ id: user.id, role: 'engineer', active: true });
    expect(response.body.id).toBe(user.id);
  });

  test('returns 404 for an uninvited address', async () => {
    const response = await anonymousClient.post('/auth/code', { email: 'uninvited@example.com' });

    expect(response).toMatchObject({ status: 404, body: { message: 'Ask your admin for access' } });
  });

  test('treats a deactivated address as uninvited, even with a code that was already sent', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    await adminClient.patch(`/users/${user.id}`, { active: false });

    expectApiError(await anonymousClient.post('/auth/code', { email: user.email }), 404, 'NOT_INVITED');
    expectApiError(await verifyCode(user, code), 401, 'INVALID_CODE');
  });

  test('accepts a code once, also among concurrent requests', async () => {
    const user = await createUser();
    const code = await requestCode(user);

    expect(countStatuses(await sendConcurrently(4, () => verifyCode(user, code)))).toEqual({ 200: 1, 401: 3 });
  });

  test('replaces the old code with a new one', async () => {
    const user = await createUser();
    const oldCode = await requestCode(user);
    let newCode = oldCode;
    while (newCode === oldCode) newCode = await requestCode(user);

    expectApiError(await verifyCode(user, oldCode), 401, 'INVALID_CODE');
    expect((await verifyCode(user, newCode)).status).toBe(200);
  });

  test.each([
    [200, '9 minutes'],
    [401, '10 minutes'],
  ])('returns %d for a code that is %s old', async (expectedStatus, interval) => {
    const user = await createUser();
    const code = await requestCode(user);
    await backdateSignInState(user, interval);

    expect((await verifyCode(user, code)).status).toBe(expectedStatus);
  });

  test('stores codes and tokens as SHA-256 hashes', async () => {
    const { user, token } = await server.createClient('engineer');
    await requestCode(user);

    const [row] = await queryRows(
      'SELECT code_hash, token_hash FROM sign_in_codes JOIN sessions USING (user_id) WHERE user_id = $1',
      [user.id],
    );

    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(row.token_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(row.token_hash).not.toContain(token);
  });
});

describe('lockout', () => {
  test('checks only five of fifty concurrent attempts', async () => {
    const user = await createUser();

    expect(countStatuses(await sendWrongCodes(user, await requestCode(user), 50))).toEqual({ 401: 5, 429: 45 });
  });

  test('returns 429 from both endpoints after the fifth wrong code', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    await sendWrongCodes(user, code, 5);

    const responses = [await verifyCode(user, code), await anonymousClient.post('/auth/code', { email: user.email })];

    for (const response of responses) {
      expectApiError(response, 429, 'SIGN_IN_LOCKED');
      expect(Math.ceil(response.headers['retry-after'] / 60)).toBe(15);
    }
  });

  test.each([
    [429, '14 minutes'],
    [204, '15 minutes'],
  ])('returns %d for a code request %s into the lockout', async (expectedStatus, interval) => {
    const user = await createUser();
    await sendWrongCodes(user, await requestCode(user), 5);
    await backdateSignInState(user, interval);

    expect((await anonymousClient.post('/auth/code', { email: user.email })).status).toBe(expectedStatus);
  });

  test('allows five more attempts after the lockout', async () => {
    const user = await createUser();
    await sendWrongCodes(user, await requestCode(user), 5);
    await backdateSignInState(user, '15 minutes');

    expect(countStatuses(await sendWrongCodes(user, await requestCode(user), 6))).toEqual({ 401: 5, 429: 1 });
  });

  test('keeps the failure count when a new code is requested', async () => {
    const user = await createUser();
    await sendWrongCodes(user, await requestCode(user), 4);

    expect(countStatuses(await sendWrongCodes(user, await requestCode(user), 2))).toEqual({ 401: 1, 429: 1 });
  });

  test('resets the failure count on a successful fifth attempt', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    await sendWrongCodes(user, code, 4);
    await getSuccessBody(verifyCode(user, code));

    expect(countStatuses(await sendWrongCodes(user, await requestCode(user), 5))).toEqual({ 401: 5 });
  });

  test('does not count a malformed code as an attempt', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    await sendWrongCodes(user, code, 4);

    expectFieldError(await verifyCode(user, '123'), 'code');
    expect((await verifyCode(user, code)).status).toBe(200);
  });
});

describe('sessions', () => {
  test.each(['', 'Bearer', 'Bearer unknown'])('returns 401 for the Authorization header %j', async (header) => {
    expectApiError(await anonymousClient.get('/me', { Authorization: header }), 401, 'UNAUTHENTICATED');
  });

  test('expires a session after 30 days without use', async () => {
    const client = await server.createClient('engineer');
    await backdateSessions(client.user, '30 days');

    expectApiError(await client.get('/me'), 401, 'UNAUTHENTICATED');
  });

  test('restarts the 30 days on each use', async () => {
    const client = await server.createClient('engineer');
    await backdateSessions(client.user, '29 days 22 hours');
    await getSuccessBody(client.get('/me'));
    await backdateSessions(client.user, '29 days 22 hours');

    expect((await client.get('/me')).status).toBe(200);
  });

  test("deletes another user's expired session, and no valid one, at a sign-in", async () => {
    const [user, expiredUser, validUser] = [await createUser(), await createUser(), await createUser()];
    await backdateSessions(expiredUser, '30 days');
    await backdateSessions(validUser, '29 days 22 hours');

    await verifyCode(user, await requestCode(user));

    const rows = await queryRows('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
      expiredUser.id,
      validUser.id,
    ]);
    expect(rows).toEqual([{ user_id: validUser.id }]);
  });

  test('ends only the session that signs out', async () => {
    const client = await server.createClient('engineer');
    const { body } = await verifyCode(client.user, await requestCode(client.user));

    const response = await client.post('/auth/logout');

    expect(response.status).toBe(204);
    expectApiError(await client.get('/me'), 401, 'UNAUTHENTICATED');
    expect((await createApiClient(server.url, body.token).get('/me')).status).toBe(200);
  });
});

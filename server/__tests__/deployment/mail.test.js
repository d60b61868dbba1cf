// Tests the SMTP mailer against an SMTP server.
import { expect, test } from 'vitest';
import { createInvitationMessage } from '../../mail/messages.js';
import { createSmtpMailer } from '../../mail/smtpMailer.js';
import { startSmtpServer, startTcpProxy } from './support/network.js';

const mailFrom = 'Cellhaul <cellhaul@example.com>';

test('throws MAIL_UNAVAILABLE while SMTP is down, and sends once it is back', async () => {
  const smtpServer = await startSmtpServer();
  const proxy = await startTcpProxy(smtpServer.url);
  const mailer = createSmtpMailer({ smtpUrl: proxy.url, mailFrom });
  const message = { to: 'engineer@example.com', subject: 'Subject', text: 'Text' };

  proxy.interrupt();
  await expect(mailer.sendMail(message)).rejects.toMatchObject({ status: 503, code: 'MAIL_UNAVAILABLE' });

  proxy.resume();
  await mailer.sendMail(message);
  expect(smtpServer.messages).toMatchObject([{ from: 'cellhaul@example.com', to: ['engineer@example.com'] }]);
});

test("keeps a user's name out of the headers and the envelope", async () => {
  const smtpServer = await startSmtpServer();
  const user = { email: 'engineer@example.com', name: 'Name\r\nBcc: other@example.com', role: 'engineer' };

  await createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom }).sendMail(
    createInvitationMessage({ invitedUser: user, inviter: user }),
  );

  const [{ to, source }] = smtpServer.messages;
  expect(to).toEqual(['engineer@example.com']);
  expect(source.split('\r\n\r\n')[0]).not.toContain('other@example.com');
});

test.each([
  ['onRcptTo', 550, { status: 400, details: { fields: { email: expect.any(String) } } }],
  ['onRcptTo', 450, { status: 503 }],
  ['onMailFrom', 550, { status: 503 }],
])('translates a refusal in %s with the SMTP code %d', async (handlerName, responseCode, expectedError) => {
  const { url } = await startSmtpServer({
    [handlerName]: (_address, _session, callback) => callback(Object.assign(new Error('Refused'), { responseCode })),
  });
  const mailer = createSmtpMailer({ smtpUrl: url, mailFrom });

  await expect(mailer.sendMail({ to: 'engineer@example.com', text: 'Text' })).rejects.toMatchObject(expectedError);
});

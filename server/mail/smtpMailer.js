// Sends e-mail through SMTP.
import { ApiError } from '@cellhaul/domain';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** Returns a mailer: `{ sendMail({ to, subject, text }) }`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  // nodemailer ignores other transport options beside a URL, and reads them from its query instead.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });

  async function sendMail(message) {
    try {
      await transport.sendMail(message);
    } catch (cause) {
      throw new ApiError('MAIL_UNAVAILABLE', { cause });
    }
  }

  return { sendMail };
}

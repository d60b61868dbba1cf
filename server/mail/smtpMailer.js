// Sends e-mail through SMTP.
import { ApiError, createFieldError } from '@cellhaul/domain';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** Returns a mailer: `{ sendMail({ to, subject, text }) }`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );

  async function sendMail(message) {
    try {
      await transport.sendMail(message);
    } catch (cause) {
      if (cause.command === 'RCPT TO' && cause.responseCode >= 500) {
        throw createFieldError({ email: 'The mail server refused this address. Check its spelling.' });
      }
      throw new ApiError('MAIL_UNAVAILABLE', { cause });
    }
  }

  return { sendMail };
}

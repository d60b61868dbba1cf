// A mailer that prints each message, and so each sign-in code, to the console.

export const consoleMailer = {
  async sendMail({ to, subject, text }) {
    const lines = text.split(/\n+/).map((line) => `  ${line}`);
    console.log(['', `E-mail to ${to}: ${subject}`, ...lines, ''].join('\n'));
  },
};

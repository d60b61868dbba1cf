// The text of the e-mails that the server sends.
import { ROLE_NAMES } from '@cellhaul/domain';

export function createSignInMessage({ email, code, lifetimeMinutes }) {
  return {
    to: email,
    subject: 'Your Cellhaul sign-in code',
    text: [
      `Your Cellhaul code is ${code}`,
      `It works once and expires in ${lifetimeMinutes} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

export function createInvitationMessage({ invitedUser, inviter }) {
  return {
    to: invitedUser.email,
    subject: 'You have been invited to Cellhaul',
    text: [
      `Hello ${invitedUser.name},`,
      `${inviter.name} has invited you to Cellhaul. Your role: ${ROLE_NAMES[invitedUser.role]}.`,
      'Open the Cellhaul app and sign in with this e-mail address.\nThere is no password: we send you a code.',
    ].join('\n\n'),
  };
}

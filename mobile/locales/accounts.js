// Text for signing in, the profile and user management.
import { formatAge, formatCount } from './common.js';

export const signInText = {
  tagline: 'Every battery unit, from factory to handover.',
  email: 'E-mail address',
  emailHint: "We'll send you a six-digit code.",
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeSentTo: (email) => `We sent a code to ${email}. It's valid for 10 minutes.`,
  code: 'Six-digit code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'New code sent',
  changeEmail: 'Change address',
  sessionEnded: 'You have been signed out. Any unsent work stays on this phone until you sign in again.',
};

export const profileText = {
  title: 'Profile',
  thisPhone: 'On this phone',
  offlineUnits: 'Ready for offline use',
  offlineUnitCount: (storedCount, totalCount) =>
    storedCount < totalCount
      ? `${storedCount} of ${formatCount(totalCount, 'unit')}; the rest don't fit on this phone`
      : formatCount(totalCount, 'unit'),
  offlineUnitsPending: 'Not downloaded yet',
  management: 'Manage',
  appearance: 'Appearance',
  appearances: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutQuestion: ({ unsentCount, isOnline }) => ({
    title: 'Sign out?',
    message: [
      unsentCount > 0 &&
        `You have ${formatCount(unsentCount, 'unsent change')}. Unsent work stays on this phone, and is sent when you sign in again.`,
      !isOnline && "You're offline, and signing in again needs a connection.",
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: 'Sign out anyway',
  }),
};

export const userText = {
  title: 'Users',
  hint: 'Access, assignments and last sync',
  detailTitle: 'User',
  search: 'Search name or e-mail',
  invite: 'Invite user',
  sendInvitation: 'Send invitation',
  invited: (email) => `Invitation sent to ${email}`,
  edit: 'Edit user',
  name: 'Name',
  role: 'Role',
  roleHints: {
    engineer: 'Works through checklists on their own units.',
    warehouse: 'Registers and receives units, and builds shipments.',
    operations: 'Runs shipments and sites, and assigns engineers.',
    manager: 'Sees everything, verifies documents and hands units over.',
    admin: 'A project manager who also invites users and changes roles.',
  },
  work: 'Work',
  openAssignments: (count) => formatCount(count, 'open assignment'),
  lastSynced: (time, currentTime) => (time ? `Last synced ${formatAge(time, currentTime)}` : 'Never signed in'),
  deactivated: 'Deactivated',
  deactivate: 'Deactivate user',
  reactivate: 'Reactivate user',
  activeChanged: ({ name, active }) => `${name} ${active ? 'reactivated' : 'deactivated'}`,
  deactivateQuestion: ({ name, lastActiveAt }) => ({
    title: `Deactivate ${name}?`,
    message: `${userText.lastSynced(lastActiveAt, Date.now())}. They are signed out at once, and any unsent work stays on their phone until they are reactivated.`,
    confirmLabel: 'Deactivate',
  }),
};

// Creates the demo users, and records their last activity.
import { startSession } from '@cellhaul/server/auth/sessions.js';
import { insertUser } from '@cellhaul/server/users/queries.js';
import { subBusinessDays, subMinutes } from 'date-fns';
import { DEMO_USERS } from './names.js';

const DEACTIVATION_AGE_DAYS = 40;

/** Fills in `demo.users`. */
export async function createUsers(demo) {
  const { admin, ...invitedUsers } = DEMO_USERS;
  demo.users.admin = await demo.callService('admin', (transaction) => insertUser(transaction, admin));
  for (const [login, fields] of Object.entries(invitedUsers)) {
    demo.users[login] = await demo.callRoute('admin', 'POST /users', fields);
  }
}

/** Signing in sets the time of the user's last activity. The token is discarded. */
function signIn(demo, login) {
  return demo.callService(login, (transaction, { user }) => startSession(transaction, user.id));
}

export async function recordUserActivity(demo, now) {
  const { deactivated, ...activeUsers } = demo.users;
  demo.setTime(subBusinessDays(now, DEACTIVATION_AGE_DAYS));
  await signIn(demo, 'deactivated');
  await demo.callRoute('admin', 'PATCH /users/:userId', { userId: deactivated.id, active: false });

  for (const login of Object.keys(activeUsers)) {
    demo.setTime(subMinutes(now, demo.getRandomNumber(1, 90)));
    await signIn(demo, login);
  }
}

// Calls the API's route handlers in one transaction and at a simulated time, with their permissions and input schemas.
import { hasPermission } from '@cellhaul/domain';
import { parseFields } from '@cellhaul/server/http/input.js';
import { getRouteName } from '@cellhaul/server/http/router.js';
import { routes } from '@cellhaul/server/routes.js';
import { addSeconds } from 'date-fns';
import { getUnitIds } from './batches.js';
import { setDatabaseTime } from './databaseClock.js';

const routesByName = new Map(routes.map((route) => [getRouteName(route), route]));
const nullMailer = { sendMail: async () => {} };

/** `users` maps each key of DEMO_USERS, a `login`, to its user record. */
export function createDemoApi({ transaction, mediaStore, users, getRandomNumber }) {
  let currentTime;
  let meanIntervalSeconds;

  /** Each later call advances the time by about `minutesPerCall`. */
  function setTime(time, minutesPerCall = 0) {
    currentTime = time;
    meanIntervalSeconds = minutesPerCall * 60;
  }

  /** Calls `service(transaction, { user, at })`. */
  async function callService(login, service) {
    await setDatabaseTime(transaction, currentTime);
    const result = await service(transaction, { user: users[login], at: currentTime.toISOString() });
    currentTime = addSeconds(currentTime, getRandomNumber(meanIntervalSeconds * 0.6, meanIntervalSeconds * 1.4));
    return result;
  }

  /** `fields` holds the route's path parameters, its body fields, and an inspected `file` for an upload. */
  function callRoute(login, routeName, fields) {
    const { permission, body, handler } = routesByName.get(routeName);
    return callService(login, (_transaction, { user, at }) => {
      if (permission && !hasPermission(user, permission)) throw new Error(`${login} may not call ${routeName}`);
      const bodyFields = body && parseFields(body, { at, ...fields });
      return handler(transaction, { ...fields, ...bodyFields, user }, { mediaStore, mailer: nullMailer });
    });
  }

  async function callBulkAction(login, actionName, { units, ...fields }) {
    const unitIds = getUnitIds(units);
    // A multipart request carries the list as JSON text.
    const body = { ...fields, unitIds: fields.file ? JSON.stringify(unitIds) : unitIds };
    const result = await callRoute(login, `POST /bulk-actions/${actionName}`, body);
    if (result.refusals.length > 0) throw new Error(`${actionName} refused units: ${JSON.stringify(result.refusals)}`);
    return result;
  }

  return { setTime, getTime: () => currentTime, callService, callRoute, callBulkAction };
}

// Turns route definitions into an Express router. Every authenticated write takes the one path in `callHandler`.
import { ApiError, hasPermission } from '@cellhaul/domain';
import { Router } from 'express';
import { authenticateSession } from '../auth/sessions.js';
import { runWithDeferredSaves } from '../files/service.js';
import { runIdempotently } from '../idempotency/service.js';
import { readInput } from './input.js';

/**
 * A route definition. The router, the OpenAPI document and the authorization test all read these fields.
 *
 * @typedef {object} Route
 * @property {string} method Lower case.
 * @property {string} path Every path parameter is a UUID.
 * @property {string} summary
 * @property {boolean} [isPublic] Needs no session. The handler gets the database, and opens its own transaction.
 * @property {string} [permission] A key of ROLES_BY_PERMISSION. The handler checks the user's scope.
 * @property {object} [query] A zod schema.
 * @property {object} [body] A zod schema, for JSON or for the text fields of a multipart request.
 * @property {Function} [inspectFile] Makes the request multipart. Validates `{ name, bytes }` and returns `input.file`.
 * @property {Function} [readInput] `(request, response) => input`, for a protocol that `query` and `body` cannot describe.
 * @property {boolean} [hasSecretResponse] The response is never stored, so Idempotency-Key does not apply.
 * @property {number} [status] Defaults to 200.
 * @property {Function} handler `(database or transaction, { user, ...input }, context) => result`.
 *   `context` holds the application's dependencies, `sessionId` and `clientAddress`.
 * @property {Function} [sendResult] `(response, result, context)`, for a response that is not JSON.
 */

/** Returns a name such as "GET /units/:unitId". */
export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

async function authorizeRequest(request, route, { database }) {
  if (route.isPublic) return {};

  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const { user, sessionId } = await authenticateSession(database, token);
  request.userId = user.id;
  if (route.permission && !hasPermission(user, route.permission)) throw new ApiError('FORBIDDEN');
  return { user, sessionId };
}

function callHandler(request, route, input, context) {
  const { database } = context;
  if (route.method === 'get' || route.isPublic) return route.handler(database, input, context);

  const key = route.hasSecretResponse ? undefined : request.get('Idempotency-Key');
  const idempotentRequest = { userId: input.user.id, key, method: request.method, path: request.path };
  return database.runInTransaction((transaction) =>
    runIdempotently(transaction, idempotentRequest, () =>
      runWithDeferredSaves(context.mediaStore, (mediaStore) =>
        route.handler(transaction, input, { ...context, mediaStore }),
      ),
    ),
  );
}

/** @param {Route[]} routes */
export function createRouter(routes, dependencies) {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      // Authorization precedes reading the body, so that an anonymous caller cannot make the server buffer an upload.
      const { user, sessionId } = await authorizeRequest(request, route, dependencies);
      const input = await readInput(request, response, route);
      const context = { ...dependencies, sessionId, clientAddress: request.ip };
      const result = await callHandler(request, route, { ...input, user }, context);

      response.status(route.status ?? 200);
      if (route.sendResult) await route.sendResult(response, result, context);
      else response.json(result);
    });
  }
  return router;
}

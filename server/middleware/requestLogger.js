// Logs one structured line for each request, with a request id that the response also carries.
import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';

function assignRequestId(_request, response) {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    // Headers and query strings are omitted: they hold session and tracking tokens.
    serializers: {
      req: (request) => ({ id: request.id, method: request.method, path: request.path, clientAddress: request.ip }),
      res: ({ statusCode, locals, req }) => ({ statusCode, errorCode: locals.errorCode, userId: req.userId }),
    },
    // The error handler logs the real error. pino-http's own holds only the status code.
    customErrorObject: (_request, _response, _error, { err, ...fields }) => fields,
  });
}

// Refuses requests that did not arrive over HTTPS, directly or through a trusted proxy.
import { ApiError } from '@cellhaul/domain';

export function requireHttps(request, _response, next) {
  const isHealthCheck = request.method === 'GET' && request.path === '/health';
  if (!request.secure && !isHealthCheck) throw new ApiError('HTTPS_REQUIRED');
  next();
}

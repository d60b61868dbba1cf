// The health check for load balancers and monitors.
import { checkDatabase } from './queries.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    isPublic: true,
    handler: checkDatabase,
  },
];

// The route for the Home screen's figures.
import { getDashboard } from './service.js';

export const dashboardRoutes = [
  {
    method: 'get',
    path: '/dashboard',
    summary: 'Get unit counts by stage, capacity totals and the progress of the first sites',
    handler: getDashboard,
  },
];

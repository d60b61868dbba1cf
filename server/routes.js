// Every route of the API.
import { acceptanceRoutes } from './acceptances/routes.js';
import { attentionRoutes } from './attention/routes.js';
import { auditRoutes } from './audit/routes.js';
import { authRoutes } from './auth/routes.js';
import { bulkActionRoutes } from './bulkActions/routes.js';
import { checklistRoutes } from './checklists/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { defectRoutes } from './defects/routes.js';
import { documentRoutes } from './documents/routes.js';
import { exportRoutes } from './exports/routes.js';
import { handoverRoutes } from './handovers/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { offlineRoutes } from './offline/routes.js';
import { photoRoutes } from './photos/routes.js';
import { shipmentRoutes } from './shipments/routes.js';
import { siteRoutes } from './sites/routes.js';
import { stageDayLimitRoutes } from './stageDayLimits/routes.js';
import { stageRoutes } from './stages/routes.js';
import { templateRoutes } from './templates/routes.js';
import { trackingRoutes } from './tracking/routes.js';
import { unitRoutes } from './units/routes.js';
import { userRoutes } from './users/routes.js';

export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...unitRoutes,
  ...stageRoutes,
  ...dashboardRoutes,
  ...checklistRoutes,
  ...photoRoutes,
  ...documentRoutes,
  ...defectRoutes,
  ...shipmentRoutes,
  ...trackingRoutes,
  ...siteRoutes,
  ...userRoutes,
  ...templateRoutes,
  ...offlineRoutes,
  ...handoverRoutes,
  ...acceptanceRoutes,
  ...attentionRoutes,
  ...stageDayLimitRoutes,
  ...bulkActionRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...auditRoutes,
];

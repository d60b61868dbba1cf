// Routes for live tracking.
import { positionSchema } from '@cellhaul/domain';
import { createPageSchema, timeSortKeySchema } from '../database/pagination.js';
import { osmAndParametersSchema, readOsmAndReport } from './osmand.js';
import { addPosition, addTrackerReport, createTrackingToken, listPositions, revokeTrackingToken } from './service.js';

const trackerRoute = {
  path: '/track',
  summary: 'Report a position in the OsmAnd protocol, with a tracking token as the device id',
  isPublic: true,
  query: osmAndParametersSchema,
  readInput: readOsmAndReport,
  handler: addTrackerReport,
};

export const trackingRoutes = [
  {
    method: 'get',
    path: '/shipments/:shipmentId/positions',
    summary: "List a shipment's positions, newest first",
    query: createPageSchema(timeSortKeySchema),
    handler: listPositions,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/positions',
    summary: 'Add a position to an active shipment',
    permission: 'manageShipments',
    body: positionSchema,
    status: 201,
    handler: addPosition,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/tracking-token',
    summary: "Create a token for a carrier's tracker, which revokes the previous one",
    permission: 'manageShipments',
    hasSecretResponse: true,
    status: 201,
    handler: createTrackingToken,
  },
  {
    method: 'delete',
    path: '/shipments/:shipmentId/tracking-token',
    summary: "Revoke a shipment's tracking token",
    permission: 'manageShipments',
    status: 204,
    handler: revokeTrackingToken,
  },
  { method: 'get', ...trackerRoute },
  { method: 'post', ...trackerRoute },
];

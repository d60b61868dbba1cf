// Routes for shipments.
import {
  checkpointSchema,
  receiptSchema,
  searchSchema,
  shipmentChangesSchema,
  shipmentSchema,
  shipmentStatusSchema,
  shipmentUnitsSchema,
  statusChangeSchema,
} from '@cellhaul/domain';
import { createPageSchema, sequenceSortKeySchema } from '../database/pagination.js';
import { listShipments } from './queries.js';
import { addReceipt } from './receipts.js';
import { addShipmentUnits, createShipment, getShipmentDetail, removeShipmentUnit, updateShipment } from './service.js';
import { addCheckpoint, changeShipmentStatus } from './transit.js';

export const shipmentRoutes = [
  {
    method: 'get',
    path: '/shipments',
    summary: 'List shipments, newest first; search matches the reference, origin or destination',
    query: createPageSchema(sequenceSortKeySchema).extend({
      status: shipmentStatusSchema.optional(),
      search: searchSchema,
    }),
    handler: listShipments,
  },
  {
    method: 'post',
    path: '/shipments',
    summary: 'Create a planned shipment',
    permission: 'manageShipments',
    body: shipmentSchema,
    status: 201,
    handler: createShipment,
  },
  {
    method: 'get',
    path: '/shipments/:shipmentId',
    summary: 'Get a shipment with its units, checkpoints, receipts, latest position and sampled route',
    handler: getShipmentDetail,
  },
  {
    method: 'patch',
    path: '/shipments/:shipmentId',
    summary: 'Edit a shipment; unitIds replaces the units of a planned one',
    permission: 'manageShipments',
    body: shipmentChangesSchema,
    handler: updateShipment,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/units',
    summary: 'Add units to a planned shipment: all of them or none',
    permission: 'manageShipments',
    body: shipmentUnitsSchema,
    handler: addShipmentUnits,
  },
  {
    method: 'delete',
    path: '/shipments/:shipmentId/units/:unitId',
    summary: 'Remove a unit from a planned shipment',
    permission: 'manageShipments',
    handler: removeShipmentUnit,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/status',
    summary: "Change a shipment's status, and move its units accordingly",
    permission: 'manageShipments',
    body: statusChangeSchema,
    handler: changeShipmentStatus,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/checkpoints',
    summary: 'Add a checkpoint, which can change the status',
    permission: 'manageShipments',
    body: checkpointSchema,
    status: 201,
    handler: addCheckpoint,
  },
  {
    method: 'post',
    path: '/shipments/:shipmentId/receipts',
    summary: "Record which of a shipment's units were received",
    body: receiptSchema,
    status: 201,
    handler: addReceipt,
  },
];

// Describes each route's response body in prose, because no schema validates responses. docs/api.md lists the records.

const BULK_ACTION_NAMES = [
  'add-to-shipment',
  'set-site',
  'assign-engineer',
  'tick-items',
  'advance',
  'deliver-direct',
  'revert',
  'archive',
];

export const CONTENT_TYPES_BY_ROUTE_NAME = {
  'GET /photos/:photoId': ['image/jpeg', 'image/png'],
  'GET /photos/:photoId/thumbnail': ['image/jpeg'],
  'GET /documents/:documentId/file': ['application/pdf', 'image/jpeg', 'image/png'],
  'GET /sites/:siteId/package': ['application/zip'],
  'GET /exports/units': ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
};

const ROUTE_NAMES_BY_DESCRIPTION = {
  '`{ status: "ok" }`': ['GET /health'],
  '`{ token, user }`': ['POST /auth/verify'],
  'A User': ['GET /me', 'POST /users'],
  'A User with `openAssignmentCount`': ['GET /users/:userId', 'PATCH /users/:userId'],
  'A list of User, each with `openAssignmentCount`': ['GET /users'],
  'A list of AuditRecord': ['GET /units/:unitId/audit-records', 'GET /users/:userId/audit-records'],

  'A Unit': [
    'POST /units',
    'GET /units/lookup',
    'PATCH /units/:unitId',
    'PUT /units/:unitId/assignment',
    'POST /units/:unitId/archive',
    'POST /units/:unitId/advance',
    'POST /units/:unitId/revert',
  ],
  'A list of Unit': ['GET /units'],
  'A UnitDetail': ['GET /units/:unitId'],
  'A list of UnitDetail': ['GET /offline/units'],
  '`{ units, shipments }`, each an array of `{ id, version }`': ['GET /offline/manifest'],
  '`{ stageCounts, unitCount, totalCapacityKwh, operatingCapacityKwh, sites, hasMoreSites }`': ['GET /dashboard'],
  'A list of `{ kind, count }`': ['GET /attention'],
  'A list of `{ id, since }`, with further fields that depend on `kind`': ['GET /attention/items'],
  'An object that maps each stage to a number of days, or to null': ['GET /stage-day-limits', 'PUT /stage-day-limits'],

  'A ChecklistEntry': ['PUT /checklist-entries'],
  'A list of ChecklistEntry': ['GET /units/:unitId/checklist-entries'],
  'A ChecklistTemplateItem': [
    'POST /checklist-template-items',
    'PATCH /checklist-template-items/:itemId',
    'POST /checklist-template-items/:itemId/retire',
  ],
  'A list of ChecklistTemplateItem': ['GET /checklist-template-items'],
  '`{ id, url }`, where `url` is a path on this server': ['POST /checklist-photos', 'POST /defects/:defectId/photos'],
  'A Defect': [
    'POST /units/:unitId/defects',
    'POST /defects/:defectId/resolve',
    'POST /defects/:defectId/close',
    'POST /defects/:defectId/reopen',
  ],
  'A Document': [
    'POST /units/:unitId/documents',
    'POST /documents/:documentId/verify',
    'POST /documents/:documentId/reject',
    'POST /units/:unitId/handover',
  ],
  'A list of Document': ['GET /units/:unitId/documents'],
  '`{ html, revision, isDraft }`': ['GET /units/:unitId/handover'],

  'A Shipment': [
    'POST /shipments',
    'PATCH /shipments/:shipmentId',
    'POST /shipments/:shipmentId/units',
    'DELETE /shipments/:shipmentId/units/:unitId',
    'POST /shipments/:shipmentId/status',
  ],
  'A list of Shipment': ['GET /shipments'],
  'A ShipmentDetail': ['GET /shipments/:shipmentId'],
  'A Checkpoint': ['POST /shipments/:shipmentId/checkpoints'],
  'A Receipt': ['POST /shipments/:shipmentId/receipts'],
  'A Position': ['POST /shipments/:shipmentId/positions'],
  'A list of Position': ['GET /shipments/:shipmentId/positions'],
  '`{ token }`. It cannot be read again': ['POST /shipments/:shipmentId/tracking-token'],
  'An empty object': ['GET /track', 'POST /track'],

  'A Site': ['POST /sites', 'GET /sites/:siteId', 'PATCH /sites/:siteId'],
  'A list of Site': ['GET /sites'],
  'A list of Readiness': ['GET /sites/:siteId/readiness'],
  'An Acceptance': ['POST /sites/:siteId/acceptances'],
  'A list of Acceptance': ['GET /sites/:siteId/acceptances'],

  '`{ units, notFoundCodes, notAssignedCodes }`': ['POST /bulk-actions/resolve-codes'],
  'A BulkResult': BULK_ACTION_NAMES.map((name) => `POST /bulk-actions/${name}`),
  'A BulkResult with `documentId`': ['POST /bulk-actions/attach-document'],
  'An ImportResult': ['POST /imports/sites'],
  'An ImportResult with `newSites` and `unknownSites`': ['POST /imports/units'],
  '`{ html }`': ['POST /exports/label-sheets'],
};

export function getResponseDescription(routeName) {
  const entry = Object.entries(ROUTE_NAMES_BY_DESCRIPTION).find(([, routeNames]) => routeNames.includes(routeName));
  if (!entry) throw new Error(`server/openapi/responses.js has no description for ${routeName}`);
  return entry[0];
}

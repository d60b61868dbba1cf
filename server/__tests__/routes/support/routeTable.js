// For each route, the callers that the product's rules allow and a request that succeeds for them.
// The callers are written out here, and must not be derived from the route definitions or from ROLES_BY_PERMISSION.
import { createPdfFile, JPEG_FILE } from '../../support/files.js';
import { UNIT_FIELDS } from '../../support/fixtures.js';
import { SIGNATORIES } from '../../support/handoverFixtures.js';

const MANAGERS = ['manager', 'admin'];
const WAREHOUSE = ['warehouse', ...MANAGERS];
const OPERATIONS = ['operations', ...MANAGERS];
const NON_ENGINEERS = ['warehouse', 'operations', ...MANAGERS];
const IN_SCOPE = ['engineer', ...NON_ENGINEERS];
const SIGNED_IN = ['otherEngineer', ...IN_SCOPE];
const PUBLIC = ['signedOut', ...SIGNED_IN];

const PDF_FILE = createPdfFile();
const TIME = '2026-03-01T08:30:00Z';
const COORDINATES = { latitude: 51.96, longitude: 1.35 };
const REASON = { reason: 'Damaged' };

function createCsvFile(...lines) {
  return { name: 'import.csv', bytes: Buffer.from(lines.join('\n')) };
}

function listAccountRows({ engineer, signInCode, manager }) {
  return [
    ['GET /health', PUBLIC],
    ['POST /auth/code', PUBLIC, { body: { email: engineer.email } }],
    ['POST /auth/verify', PUBLIC, { body: { email: engineer.email, code: signInCode } }],
    ['POST /auth/logout', SIGNED_IN],
    ['GET /me', SIGNED_IN],
    ['GET /users', OPERATIONS],
    ['POST /users', ['admin'], { body: { email: 'new@example.com', name: 'New Engineer', role: 'engineer' } }],
    ['GET /users/:userId', MANAGERS],
    ['PATCH /users/:userId', MANAGERS, { body: { active: false } }],
    ['PATCH /users/:userId', ['admin'], { body: { role: 'warehouse' } }],
    ['PATCH /users/:userId', ['admin'], { params: { userId: manager.id }, body: { active: false } }],
    ['GET /users/:userId/audit-records', MANAGERS],
  ];
}

function listUnitRows({ unit, engineer }) {
  const unitIds = [unit.id];
  const newUnit = { ...UNIT_FIELDS, serial: 'NEW-0001' };
  const importFields = { columnMapping: { serial: 'Tag' }, defaultValues: UNIT_FIELDS };
  return [
    ['GET /units', SIGNED_IN],
    ['POST /units', WAREHOUSE, { body: newUnit }],
    ['GET /units/lookup', IN_SCOPE, { query: { code: unit.serial } }],
    ['GET /units/:unitId', IN_SCOPE],
    ['PATCH /units/:unitId', WAREHOUSE, { body: { model: 'GridBlock 6000' } }],
    ['PATCH /units/:unitId', NON_ENGINEERS, { body: { siteId: null } }],
    ['PUT /units/:unitId/assignment', OPERATIONS, { body: { engineerId: null } }],
    ['POST /units/:unitId/archive', MANAGERS, { body: REASON }],
    ['GET /units/:unitId/audit-records', MANAGERS],
    ['POST /bulk-actions/resolve-codes', SIGNED_IN, { body: { codes: [unit.serial] } }],
    ['POST /bulk-actions/set-site', NON_ENGINEERS, { body: { unitIds, siteId: null } }],
    ['POST /bulk-actions/assign-engineer', OPERATIONS, { body: { unitIds, engineerId: engineer.id } }],
    ['POST /bulk-actions/archive', MANAGERS, { body: { unitIds, ...REASON } }],
    ['POST /imports/units', WAREHOUSE, { body: importFields, file: createCsvFile('Tag', newUnit.serial) }],
    ['GET /exports/units', SIGNED_IN],
    ['POST /exports/label-sheets', WAREHOUSE, { body: { unitIds, paperSize: 'A4' } }],
    ['GET /dashboard', SIGNED_IN],
    ['GET /attention', SIGNED_IN],
    ['GET /attention/items', SIGNED_IN, { query: { kind: 'blockingDefects' } }],
    ['GET /attention/items', MANAGERS, { query: { kind: 'pendingDocuments' } }],
    ['GET /attention/items', NON_ENGINEERS, { query: { kind: 'openChecklists' } }],
    ['GET /offline/manifest', SIGNED_IN],
    ['GET /offline/units', SIGNED_IN, { query: { unitIds: unit.id } }],
  ];
}

function listStageRows({ unit, packedUnit, commissionedUnit }) {
  function listChangeRows(action, { id, stage }, callers) {
    const note = 'Inspected';
    return [
      [`POST /units/:unitId/${action}`, callers, { params: { unitId: id }, body: { fromStage: stage, note } }],
      [`POST /bulk-actions/${action}`, callers, { body: { unitIds: [id], fromStageByUnitId: { [id]: stage }, note } }],
    ];
  }
  return [
    ...listChangeRows('advance', packedUnit, NON_ENGINEERS),
    ...listChangeRows('advance', unit, ['engineer', ...MANAGERS]),
    ...listChangeRows('advance', commissionedUnit, MANAGERS),
    ...listChangeRows('revert', unit, MANAGERS),
    ['POST /bulk-actions/deliver-direct', WAREHOUSE, { body: { unitIds: [packedUnit.id], ...REASON } }],
  ];
}

/** The unit is at the first stage, so the checklists of the later stages are empty. */
function listChecklistRows({ blockedUnit: unit, items }) {
  function listEntryRows(stage, callers) {
    const { id: itemId } = items.find((item) => item.stage === stage && !item.photoRequired && !item.measurement);
    return [
      ['PUT /checklist-entries', callers, { body: { unitId: unit.id, itemId, done: true } }],
      ['POST /checklist-photos', callers, { body: { unitId: unit.id, itemId }, file: JPEG_FILE }],
      ['POST /bulk-actions/tick-items', callers, { body: { unitIds: [unit.id], itemIds: [itemId] } }],
    ];
  }
  const readingItem = items.find((item) => item.stage === 'DcInstallation' && item.measurement);
  const reading = { unitId: unit.id, itemId: readingItem.id, measuredValue: 50 };
  const newItem = { stage: 'Packed', text: 'Weigh', measurement: { unitSymbol: 'kg', minimum: 1, maximum: 9 } };
  const itemIds = items.filter((item) => item.stage === 'Packed').map(({ id }) => id);
  return [
    ['PUT /checklist-entries', ['engineer', ...MANAGERS], { body: reading }],
    ...listEntryRows('Packed', NON_ENGINEERS),
    ...listEntryRows('Dispatched', ['engineer', ...WAREHOUSE]),
    ['GET /units/:unitId/checklist-entries', IN_SCOPE],
    ['GET /photos/:photoId', IN_SCOPE],
    ['GET /photos/:photoId/thumbnail', IN_SCOPE],
    ['DELETE /photos/:photoId', ['engineer', ...WAREHOUSE]],
    ['GET /checklist-template-items', SIGNED_IN],
    ['POST /checklist-template-items', MANAGERS, { body: newItem }],
    ['PUT /checklist-template-items/order', MANAGERS, { body: { stage: 'Packed', itemIds } }],
    ['PATCH /checklist-template-items/:itemId', MANAGERS, { body: { text: 'Check the label' } }],
    ['POST /checklist-template-items/:itemId/retire', MANAGERS],
    ['GET /stage-day-limits', SIGNED_IN],
    ['PUT /stage-day-limits', MANAGERS, { body: { WarehouseStored: 30 } }],
  ];
}

function listEvidenceRows({ unit, commissionedUnit, resolvedDefect, revision }) {
  const params = { unitId: commissionedUnit.id };
  return [
    ['GET /units/:unitId/documents', IN_SCOPE],
    ['POST /units/:unitId/documents', IN_SCOPE, { body: { type: 'Other' }, file: PDF_FILE }],
    ['POST /bulk-actions/attach-document', IN_SCOPE, { body: { type: 'Other', unitIds: [unit.id] }, file: PDF_FILE }],
    ['GET /documents/:documentId/file', IN_SCOPE],
    ['POST /documents/:documentId/verify', MANAGERS],
    ['POST /documents/:documentId/reject', MANAGERS, { body: REASON }],
    ['POST /units/:unitId/defects', IN_SCOPE, { body: { description: 'Dented door', isBlocking: false } }],
    ['POST /defects/:defectId/photos', IN_SCOPE, { file: JPEG_FILE }],
    ['POST /defects/:defectId/resolve', IN_SCOPE, { body: { note: 'Replaced' } }],
    ['POST /defects/:defectId/close', MANAGERS],
    ['POST /defects/:defectId/reopen', MANAGERS, { params: { defectId: resolvedDefect.id } }],
    ['GET /units/:unitId/handover', MANAGERS, { params }],
    ['POST /units/:unitId/handover', MANAGERS, { params, body: { revision }, file: PDF_FILE }],
  ];
}

function listShipmentRows({ unit, packedUnit, shipment, trackingToken }) {
  const unitIds = [unit.id];
  const newShipment = { reference: 'NEW-1', origin: 'Ningde', destination: 'Felixstowe', unitIds };
  const trackerReport = { device_id: trackingToken, location: { timestamp: TIME, coords: COORDINATES } };
  const checkpoint = { location: 'Suez', at: TIME, ...COORDINATES };
  return [
    ['GET /shipments', SIGNED_IN],
    ['POST /shipments', NON_ENGINEERS, { body: newShipment }],
    ['GET /shipments/:shipmentId', IN_SCOPE],
    ['PATCH /shipments/:shipmentId', NON_ENGINEERS, { body: { origin: 'Xiamen' } }],
    ['POST /shipments/:shipmentId/units', NON_ENGINEERS, { body: { unitIds } }],
    ['POST /bulk-actions/add-to-shipment', NON_ENGINEERS, { body: { unitIds, shipmentId: shipment.id } }],
    ['DELETE /shipments/:shipmentId/units/:unitId', NON_ENGINEERS, { params: { unitId: packedUnit.id } }],
    ['POST /shipments/:shipmentId/status', NON_ENGINEERS, { body: { status: 'InTransit' } }],
    ['POST /shipments/:shipmentId/checkpoints', NON_ENGINEERS, { body: checkpoint }],
    [
      'POST /shipments/:shipmentId/receipts',
      IN_SCOPE,
      { body: { receivedUnitIds: [packedUnit.id], unexpectedCodes: ['X'] } },
    ],
    ['GET /shipments/:shipmentId/positions', IN_SCOPE],
    ['POST /shipments/:shipmentId/positions', NON_ENGINEERS, { body: { ...COORDINATES, capturedAt: TIME } }],
    ['POST /shipments/:shipmentId/tracking-token', NON_ENGINEERS],
    ['DELETE /shipments/:shipmentId/tracking-token', NON_ENGINEERS],
    ['GET /track', PUBLIC, { query: { id: trackingToken, lat: 51.96, lon: 1.35 } }],
    ['POST /track', PUBLIC, { body: trackerReport }],
  ];
}

function listSiteRows({ handover }) {
  const acceptance = { ...SIGNATORIES, handovers: [{ unitId: handover.unitId, sha256: handover.sha256 }] };
  return [
    ['GET /sites', SIGNED_IN],
    ['POST /sites', OPERATIONS, { body: { name: 'New site', region: 'Kent', ...COORDINATES } }],
    ['GET /sites/:siteId', IN_SCOPE],
    ['PATCH /sites/:siteId', OPERATIONS, { body: COORDINATES }],
    ['POST /imports/sites', OPERATIONS, { file: createCsvFile('Site name,Region', 'New site,Kent') }],
    ['GET /sites/:siteId/readiness', MANAGERS],
    ['GET /sites/:siteId/package', MANAGERS],
    ['GET /sites/:siteId/acceptances', MANAGERS],
    ['POST /sites/:siteId/acceptances', MANAGERS, { body: acceptance }],
  ];
}

/** Returns a `{ allowedCallers, request }` for each row. A route has several rows when its rule depends on the request. */
export function createRouteTable(records) {
  const defaultParams = {
    userId: records.engineer.id,
    siteId: records.site.id,
    unitId: records.unit.id,
    shipmentId: records.shipment.id,
    documentId: records.document.id,
    photoId: records.photo.id,
    defectId: records.defect.id,
    itemId: records.items[0].id,
  };
  const rowFactories = [
    listAccountRows,
    listUnitRows,
    listStageRows,
    listChecklistRows,
    listEvidenceRows,
    listShipmentRows,
    listSiteRows,
  ];
  return rowFactories
    .flatMap((listRows) => listRows(records))
    .map(([routeName, allowedCallers, request]) => ({
      allowedCallers,
      request: { routeName, ...request, params: { ...defaultParams, ...request?.params } },
    }));
}

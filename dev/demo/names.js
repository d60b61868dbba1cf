// The test logins, and the demo records that the start-up text and the end-to-end tests refer to.

export const DEMO_USERS = {
  admin: { email: 'admin@cellhaul.test', name: 'Demo Admin', role: 'admin' },
  manager: { email: 'manager@cellhaul.test', name: 'Demo Manager', role: 'manager' },
  operations: { email: 'operations@cellhaul.test', name: 'Demo Operations', role: 'operations' },
  warehouse: { email: 'warehouse@cellhaul.test', name: 'Demo Warehouse', role: 'warehouse' },
  engineer: { email: 'engineer@cellhaul.test', name: 'Demo Engineer', role: 'engineer' },
  engineer2: { email: 'engineer2@cellhaul.test', name: 'Demo Engineer 2', role: 'engineer' },
  deactivated: { email: 'deactivated@cellhaul.test', name: 'Demo Deactivated Engineer', role: 'engineer' },
};

/** The starting points of the acceptance checks. Each unit is assigned to `engineer`, except where stated. */
export const ACCEPTANCE_RECORDS = {
  unregisteredSerial: 'BX-0001',
  assignedSerial: 'GB5-2007',
  // At Civil Installation, with only the photo of the anchor bolts missing.
  missingPhotoSerial: 'GB5-2013',
  // Assigned to `engineer2`.
  otherEngineerSerial: 'PS3-3004',
  // Holds two Packed units.
  plannedShipmentReference: 'SH-1012',
  // On the road, with checkpoints and positions.
  trackedShipmentReference: 'SH-1011',
  // At Commissioning, with a complete checklist. Its only certificate is Pending.
  pendingCertificateSerial: 'GB5-2003',
};

/** The records whose history departs from the routine. */
export const EXAMPLE_RECORDS = {
  // In operation, with a stored handover, a retest, a closed defect, a punch list and a replaced document.
  handedOverSerial: 'GB5-2001',
  resolvedDefectSerial: 'GB5-2004',
  rejectedDocumentSerial: 'GB5-2005',
  revertedSerial: 'GB5-2008',
  punchListSerial: 'GB5-2009',
  // At DC Installation, with a failed reading and an open blocking defect.
  blockedSerial: 'GB5-2010',
  // Delivered by road from the factory, so the port and warehouse items do not apply.
  notApplicableSerial: 'PS3-3001',
  // A shipment moved it past an open checklist item.
  openItemSerial: 'GB5-7005',
  overdueShipmentReference: 'SH-1007',
};

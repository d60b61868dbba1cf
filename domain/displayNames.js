// The names that people see for enum values, in the app and in generated documents.

export const STAGE_NAMES = {
  FactoryRegistered: 'Factory Registered',
  Packed: 'Packed',
  InTransit: 'In Transit',
  PortArrived: 'Port Arrived',
  WarehouseStored: 'Warehouse Stored',
  Dispatched: 'Dispatched',
  PreInstallation: 'Pre-Installation',
  CivilInstallation: 'Civil Installation',
  DcInstallation: 'DC Installation',
  AcInstallation: 'AC Installation',
  Commissioning: 'Commissioning',
  ActiveOperation: 'Active Operation',
};

export const ROLE_NAMES = {
  engineer: 'Site engineer',
  warehouse: 'Warehouse staff',
  operations: 'Operations coordinator',
  manager: 'Project manager',
  admin: 'Admin',
};

export const DOCUMENT_TYPE_NAMES = {
  Certificate: 'Certificate',
  Compliance: 'Compliance document',
  InspectionReport: 'Inspection report',
  Handover: 'Handover',
  Other: 'Other document',
};

export const SHIPMENT_STATUS_NAMES = {
  Planned: 'Planned',
  InTransit: 'In transit',
  AtPort: 'At port',
  Delivered: 'Delivered',
  Cancelled: 'Cancelled',
};

// The tone and the Ionicons name for each stage and status.

export const STAGE_ICONS = {
  FactoryRegistered: 'barcode',
  Packed: 'cube',
  InTransit: 'boat',
  PortArrived: 'flag',
  WarehouseStored: 'business',
  Dispatched: 'navigate',
  PreInstallation: 'clipboard',
  CivilInstallation: 'construct',
  DcInstallation: 'battery-charging',
  AcInstallation: 'pulse',
  Commissioning: 'speedometer',
  ActiveOperation: 'flash',
};

export const SHIPMENT_STATUS_STYLES = {
  Planned: { tone: 'neutral', icon: 'calendar' },
  InTransit: { tone: 'logistics', icon: 'navigate' },
  AtPort: { tone: 'installation', icon: 'boat' },
  Delivered: { tone: 'success', icon: 'checkmark-circle' },
  Cancelled: { tone: 'danger', icon: 'close-circle' },
};

export const DOCUMENT_STATE_STYLES = {
  Pending: { tone: 'warning', icon: 'time' },
  Verified: { tone: 'success', icon: 'shield-checkmark' },
  Rejected: { tone: 'danger', icon: 'close-circle' },
  Draft: { tone: 'neutral', icon: 'create' },
  Outdated: { tone: 'warning', icon: 'alert-circle' },
  Final: { tone: 'success', icon: 'ribbon' },
};

export const ATTENTION_STYLES = {
  blockingDefects: { tone: 'danger', icon: 'warning' },
  rejectedDocuments: { tone: 'danger', icon: 'document-text' },
  pendingDocuments: { tone: 'warning', icon: 'document-text' },
  overdueShipments: { tone: 'warning', icon: 'alarm' },
  openChecklists: { tone: 'warning', icon: 'checkbox' },
  unassignedUnits: { tone: 'warning', icon: 'person-add' },
  overdueUnits: { tone: 'warning', icon: 'hourglass' },
};

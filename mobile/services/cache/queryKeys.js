// The query keys that both the hooks and the services use. The first element of a key names its resource.

export const queryKeys = {
  currentUser: ['currentUser'],
  offlineManifest: ['offlineManifest'],
  templateItems: ['templateItems'],
  allUnits: ['unit'],
  allShipments: ['shipment'],
  allUnitSelections: ['unitSelection'],
  unit: (unitId) => ['unit', unitId],
  shipment: (shipmentId) => ['shipment', shipmentId],
  unitSelection: (selectionId) => ['unitSelection', selectionId],
};

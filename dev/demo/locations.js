// The locations and routes of the demo shipments.

export const OVERSEAS_FACTORY = { location: 'Ningbo factory', latitude: 29.9312, longitude: 121.8455 };
export const DOMESTIC_FACTORY = { location: 'Sunderland factory', latitude: 54.9186, longitude: -1.4789 };
export const PORT = { location: 'Port of Felixstowe', latitude: 51.9536, longitude: 1.3114 };
export const WAREHOUSE = { location: 'Ipswich warehouse', latitude: 52.0321, longitude: 1.2046 };

/** `dayIndex` counts working days from the batch's registration. */
export const VOYAGE_CHECKPOINTS = [
  { dayIndex: 6, location: 'Port of Ningbo', latitude: 29.9369, longitude: 121.8851, note: 'Loaded on deck' },
  { dayIndex: 10, location: 'Singapore', latitude: 1.2644, longitude: 103.7698, note: 'Transhipped, seals intact' },
  { dayIndex: 14, location: 'Colombo', latitude: 6.9497, longitude: 79.8428 },
  { dayIndex: 19, location: 'Gulf of Aden', latitude: 12.3, longitude: 44.2 },
  { dayIndex: 23, location: 'Suez Canal', latitude: 31.2565, longitude: 32.3552 },
  { dayIndex: 27, location: 'Strait of Gibraltar', latitude: 35.9718, longitude: -5.4858 },
];

export const REST_STOP = { location: 'Cambridge services, A14', latitude: 52.2699, longitude: -0.0098 };

/** `[latitude, longitude]` waypoints along the A14, from WAREHOUSE to REST_STOP. */
export const WAYPOINTS_TO_REST_STOP = [
  [WAREHOUSE.latitude, WAREHOUSE.longitude],
  [52.026, 1.13],
  [52.05, 1.09],
  [52.11, 1.105],
  [52.197, 0.995],
  [52.23, 0.89],
  [52.252, 0.72],
  [52.275, 0.45],
  [52.215, 0.3],
  [52.237, 0.14],
  [52.233, 0.07],
  [REST_STOP.latitude, REST_STOP.longitude],
];

/** The waypoints from REST_STOP along the A14, M6, M42 and M5. */
export const WAYPOINTS_FROM_REST_STOP = [
  [REST_STOP.latitude, REST_STOP.longitude],
  [52.305, -0.245],
  [52.335, -0.26],
  [52.39, -0.53],
  [52.375, -0.72],
  [52.417, -0.81],
  [52.405, -1.18],
  [52.455, -1.47],
  [52.475, -1.71],
  [52.35, -1.81],
  [52.355, -2.07],
  [52.21, -2.155],
  [52.12, -2.165],
];

// The demo portfolio: invented sites and models, and the batches in which their units are built and shipped.

export const SITES = {
  saltmarsh: { name: 'Saltmarsh Grid Park', region: 'Suffolk', latitude: 52.2014, longitude: 1.4826 },
  kestrelMoor: { name: 'Kestrel Moor', region: 'North Yorkshire', latitude: 54.1187, longitude: -1.3412 },
  wrenfield: { name: 'Wrenfield Solar Farm', region: 'Lincolnshire', latitude: 53.0846, longitude: -0.4218 },
  cwmDerwen: { name: 'Cwm Derwen', region: 'Carmarthenshire', latitude: 51.8231, longitude: -4.2467 },
  glenArrow: { name: 'Glen Arrow Wind Farm', region: 'South Lanarkshire', latitude: 55.5129, longitude: -3.7553 },
  larkDown: { name: 'Lark Down Substation', region: 'Wiltshire', latitude: 51.3168, longitude: -2.0934 },
};

export const MODELS = {
  GB3: { model: 'GridBlock 3400', capacityKwh: 3440, powerKw: 1720, chemistry: 'LFP' },
  GB5: { model: 'GridBlock 5000', capacityKwh: 5015, powerKw: 2500, chemistry: 'LFP' },
  LT2: { model: 'PulseBank 1800', capacityKwh: 1840, powerKw: 3680, chemistry: 'LTO' },
  PS3: { model: 'PeakStore 2800', capacityKwh: 2750, powerKw: 2750, chemistry: 'NMC' },
};

/**
 * A batch was registered `ageDays` working days ago, and its history runs up to yesterday. Each optional field adds a
 * part to that history: `voyage`, `cancelledDelivery` and `delivery` are shipments, and `stageCounts` gives the stages
 * that installation has reached, in serial order.
 */
export const BATCHES = [
  {
    firstSerial: 'GB3-1001',
    unitCount: 8,
    ageDays: 130,
    site: SITES.saltmarsh,
    voyage: { reference: 'SH-1001' },
    delivery: { reference: 'SH-1003', engineer: 'engineer2' },
    stageCounts: { ActiveOperation: 8 },
  },
  {
    firstSerial: 'GB5-2001',
    unitCount: 16,
    ageDays: 68,
    site: SITES.kestrelMoor,
    voyage: { reference: 'SH-1004' },
    delivery: { reference: 'SH-1008', engineer: 'engineer' },
    stageCounts: {
      ActiveOperation: 2,
      Commissioning: 4,
      AcInstallation: 3,
      DcInstallation: 3,
      CivilInstallation: 2,
      PreInstallation: 2,
    },
  },
  {
    firstSerial: 'PS3-3001',
    unitCount: 14,
    ageDays: 27,
    site: SITES.wrenfield,
    delivery: { reference: 'SH-1009', engineer: 'engineer2' },
    stageCounts: { Commissioning: 1, AcInstallation: 2, DcInstallation: 3, CivilInstallation: 4, PreInstallation: 4 },
  },
  {
    firstSerial: 'GB3-4001',
    unitCount: 12,
    ageDays: 105,
    site: SITES.larkDown,
    voyage: { reference: 'SH-1002' },
    cancelledDelivery: { reference: 'SH-1005' },
  },
  {
    firstSerial: 'GB3-5001',
    unitCount: 6,
    ageDays: 42,
    site: SITES.cwmDerwen,
    voyage: { reference: 'SH-1006' },
    delivery: { reference: 'SH-1011', engineer: 'engineer', assignedUnitCount: 4 },
  },
  {
    firstSerial: 'GB5-6001',
    unitCount: 10,
    ageDays: 38,
    site: SITES.glenArrow,
    voyage: { reference: 'SH-1007', isHeldAtPort: true },
  },
  { firstSerial: 'GB5-7001', unitCount: 12, ageDays: 24, site: SITES.glenArrow, voyage: { reference: 'SH-1010' } },
  { firstSerial: 'LT2-8001', unitCount: 6, ageDays: 7, site: SITES.cwmDerwen },
  { firstSerial: 'LT2-8007', unitCount: 2, ageDays: 4, site: SITES.larkDown, voyage: { reference: 'SH-1012' } },
  { firstSerial: 'LT2-8009', unitCount: 8, ageDays: 2, site: SITES.larkDown },
  { firstSerial: 'PS3-9001', unitCount: 6, ageDays: 1 },
];

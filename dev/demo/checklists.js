// Fills in the default checklist with plausible readings, notes and photos. An item's key is `stage.order`.

const NOTE_PROBABILITY_PERCENT = 40;

// `reading` holds the arguments of getRandomNumber, and `photo` is a key of `demo.getPhoto`.
const EVIDENCE_BY_ITEM_KEY = {
  'FactoryRegistered.1': { photo: 'nameplate' },
  'Packed.1': { reading: [28, 30] },
  'Packed.2': { note: 'Bolt seals on all four doors' },
  'Packed.3': { photo: 'placard' },
  'PortArrived.1': { note: 'Salt deposits on the roof, no damage' },
  'WarehouseStored.2': { reading: [26, 28] },
  'Dispatched.1': { note: 'Use the north gate. The crane is booked from 08:00.' },
  'PreInstallation.1': { photo: 'deliveredContainer' },
  'PreInstallation.2': { photo: 'indicators' },
  'PreInstallation.3': { note: 'Spare fuses and door keys are in the site office' },
  'PreInstallation.4': { reading: [24, 26] },
  'CivilInstallation.1': { photo: 'plinth', note: '28-day cube results received' },
  'CivilInstallation.2': { reading: [1, 4, 1] },
  'CivilInstallation.3': { photo: 'installedContainer' },
  'CivilInstallation.5': { photo: 'anchorBolts', reading: [345, 360] },
  'CivilInstallation.6': { photo: 'earthBond', reading: [0.02, 0.08, 2] },
  'DcInstallation.4': { reading: [380, 950], note: 'Tested at 1,500 V DC for 60 s' },
  'DcInstallation.6': { photo: 'dcTerminals', reading: [58, 62] },
  'DcInstallation.7': { reading: [1338, 1356, 1] },
  'AcInstallation.3': { reading: [520, 999], note: 'Tested at 1,000 V DC, phase to phase and to earth' },
  'AcInstallation.4': { photo: 'acTerminals', reading: [68, 72] },
  'Commissioning.2': { note: 'Suppression release isolated for the test, then rearmed' },
  'Commissioning.5': { reading: [12, 28] },
  'Commissioning.6': { photo: 'controlPanel' },
  'Commissioning.7': { capacityRatio: [1.004, 1.022, 3] },
  'Commissioning.8': { reading: [87.5, 90.5, 1], note: 'Measured at the AC terminals, auxiliaries included' },
};

function getItemKey({ stage, order }) {
  return `${stage}.${order}`;
}

function getItemId(demo, itemKey) {
  return demo.templateItems.find((item) => getItemKey(item) === itemKey).id;
}

/** Returns the fields by which a request names a checklist entry. */
export function getEntryKey(demo, unit, itemKey) {
  return { unitId: unit.id, itemId: getItemId(demo, itemKey) };
}

export function listItemKeys(demo, stage) {
  return demo.templateItems.filter((item) => item.stage === stage).map(getItemKey);
}

export function updateEntry(demo, { login, unit, itemKey, ...fields }) {
  return demo.callRoute(login, 'PUT /checklist-entries', { ...getEntryKey(demo, unit, itemKey), ...fields });
}

function createReading(demo, unit, { reading, capacityRatio }) {
  if (capacityRatio) return Math.round(unit.capacityKwh * demo.getRandomNumber(...capacityRatio));
  return reading && demo.getRandomNumber(...reading);
}

export async function completeItems(demo, { login, unit, itemKeys }) {
  for (const itemKey of itemKeys) {
    const evidence = EVIDENCE_BY_ITEM_KEY[itemKey] ?? {};
    if (evidence.photo) {
      const photo = { ...getEntryKey(demo, unit, itemKey), file: demo.getPhoto(evidence.photo, unit) };
      await demo.callRoute(login, 'POST /checklist-photos', photo);
    }
    const note = demo.getRandomNumber(1, 100) <= NOTE_PROBABILITY_PERCENT ? evidence.note : undefined;
    const measuredValue = createReading(demo, unit, evidence);
    await updateEntry(demo, { login, unit, itemKey, done: true, measuredValue, note });
  }
}

/** Completes the checklist of `stage` for all of `units`. The items that need only a tick take one bulk action. */
export async function completeChecklists(demo, { login, units, stage }) {
  const itemKeys = listItemKeys(demo, stage).filter((itemKey) => itemKey in EVIDENCE_BY_ITEM_KEY);
  for (const unit of units) await completeItems(demo, { login, unit, itemKeys });

  const tickOnlyKeys = listItemKeys(demo, stage).filter((itemKey) => !itemKeys.includes(itemKey));
  const itemIds = tickOnlyKeys.map((itemKey) => getItemId(demo, itemKey));
  await demo.callBulkAction(login, 'tick-items', { units, itemIds });
}

export function advanceUnits(demo, { login, units, stage, note }) {
  const fromStageByUnitId = Object.fromEntries(units.map(({ id }) => [id, stage]));
  return demo.callBulkAction(login, 'advance', { units, fromStageByUnitId, note });
}

export async function completeStage(demo, { login, units, stage, note }) {
  await completeChecklists(demo, { login, units, stage });
  await advanceUnits(demo, { login, units, stage, note });
}

// Text for the Home screen.
import { getNextStage, STAGE_NAMES } from '@cellhaul/domain';
import { formatEnergy } from '../utils/formatting.js';
import { formatCount } from './common.js';

export const homeText = {
  title: 'Home',
  inOperation: 'In operation',
  fleetTotal: (unitCount) => `All ${formatCount(unitCount, 'unit')}`,
  capacityProgress: ({ operatingCapacityKwh, totalCapacityKwh }) =>
    `${formatEnergy(operatingCapacityKwh)} of ${formatEnergy(totalCapacityKwh)} in operation`,
  unitsByStage: 'Units by stage',
  siteProgress: 'Site progress',
  allSites: 'All sites',
  emptyHint: 'Progress by stage and by site appears here once units are registered.',
  setupTitle: 'Set up your project',
  setupSteps: {
    invite: { title: 'Invite your team', detail: 'Engineers, warehouse staff and coordinators' },
    reviewTemplates: { title: 'Review the checklists', detail: "Against your supplier's manual" },
    addSite: { title: 'Add a site', detail: 'Where the units will be installed' },
    importUnits: { title: 'Import units', detail: "From the manufacturer's packing list" },
    register: { title: 'Register a unit', detail: 'Scan its label or type in its details' },
  },
};

export const assignmentListText = {
  title: 'My assignments',
  empty: { title: 'No open assignments', message: 'Units appear here once they are assigned to you.' },
  nextItem: (text) => `Next: ${text}`,
  resolveDefect: 'Next: resolve the blocking defect',
  readyToAdvance: (stage) => `Next: advance to ${STAGE_NAMES[getNextStage(stage)]}`,
  notDispatched: 'Not dispatched to site yet',
  awaitingManager: 'Waiting for a manager to hand it over',
};

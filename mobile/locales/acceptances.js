// Text for a site's handover and acceptance.
import { getAcceptanceStatement } from '@cellhaul/domain';
import { formatNumber, joinDetails } from '../utils/formatting.js';
import { formatCount } from './common.js';

export const siteHandoverText = {
  title: 'Site handover',
  hint: 'Readiness, acceptance and the handover package',
  empty: { title: 'No units at this site', message: 'There is nothing to hand over yet.' },
  readyCount: (readyCount, unitCount) => `${formatNumber(readyCount)} of ${formatCount(unitCount, 'unit')} ready`,
  groups: { notReady: 'Not ready', ready: 'Ready to sign for', accepted: 'Accepted' },
  draftReasons: ({ openItemCount, failedReadingCount, blockingDefectCount }) =>
    joinDetails(
      openItemCount > 0 && formatCount(openItemCount, 'open item'),
      failedReadingCount > 0 && formatCount(failedReadingCount, 'failed reading'),
      blockingDefectCount > 0 && `${formatCount(blockingDefectCount, 'blocking defect')} to close`,
    ),
  generate: (count) => `Generate ${formatCount(count, 'handover')}`,
  generating: (doneCount, totalCount) => `Generating handover ${doneCount + 1} of ${totalCount}`,
  stop: 'Stop',
  exportPackage: 'Export package',
};

export const acceptanceText = {
  title: 'Site acceptance',
  sectionTitle: 'Acceptances',
  sign: 'Sign acceptance',
  // The site package prints the same statement above the signatures.
  statement: (organisation) =>
    `${getAcceptanceStatement(organisation || 'The client')} This can't be changed afterwards.`,
  managerName: "Manager's name",
  managerSignature: "Manager's signature",
  clientName: "Client representative's name",
  clientOrganisation: "Client's organisation",
  clientSignature: "Client representative's signature",
  showAllUnits: 'Show all units',
  empty: { title: 'Nothing to sign for', message: 'A unit can be accepted once it has a current, final handover.' },
  tapToSign: 'Tap to sign',
  signAgain: 'Tap to sign again',
  signature: 'Signature',
  signHere: 'Sign here',
  clearSignature: 'Clear signature',
  confirmSignature: 'Use this signature',
  confirm: (count) => `Accept ${formatCount(count, 'unit')}`,
  signed: 'Acceptance recorded',
};

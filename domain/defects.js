// Defect statuses, and what a defect blocks in each.

export const DEFECT_STATUSES = ['Open', 'Resolved', 'Closed'];

const NEXT_STATUSES = {
  Open: ['Resolved', 'Closed'],
  Resolved: ['Closed', 'Open'],
  Closed: ['Open'],
};

export function canChangeDefectStatus(defect, status) {
  return NEXT_STATUSES[defect.status].includes(status);
}

export function isBlockingAdvance(defect) {
  return defect.isBlocking && defect.status === 'Open';
}

export function isBlockingHandover(defect) {
  return defect.isBlocking && defect.status !== 'Closed';
}

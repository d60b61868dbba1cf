// Document types and statuses, and the paths at which the server serves stored files.

export const DOCUMENT_TYPES = ['Certificate', 'Compliance', 'InspectionReport', 'Handover', 'Other'];
export const UPLOADABLE_DOCUMENT_TYPES = DOCUMENT_TYPES.filter((type) => type !== 'Handover');
export const DOCUMENT_STATUSES = ['Pending', 'Verified', 'Rejected'];

const NEXT_STATUSES = {
  Pending: ['Verified', 'Rejected'],
  // A document that was verified by mistake can still be rejected.
  Verified: ['Rejected'],
  Rejected: [],
};

export function canChangeDocumentStatus(document, status) {
  return NEXT_STATUSES[document.status].includes(status);
}

export function getPhotoUrl(photoId) {
  return `/photos/${photoId}`;
}

export function getThumbnailUrl(photoUrl) {
  return `${photoUrl}/thumbnail`;
}

// Text for documents and handovers.
import { formatDateTime } from '../utils/formatting.js';

export const documentText = {
  title: 'Documents',
  detailTitle: 'Document',
  none: 'No documents yet',
  noneHint: 'Certificates, compliance documents and inspection reports',
  action: 'Upload',
  upload: 'Upload document',
  uploadHint: 'PDF, JPEG or PNG, up to 20 MB',
  chooseFile: 'Choose file',
  queued: 'Document added',
  states: {
    Pending: 'Pending',
    Verified: 'Verified',
    Rejected: 'Rejected',
    Draft: 'Draft',
    Outdated: 'Outdated',
    Final: 'Final',
  },
  shared: 'Covers several units',
  replaced: 'Replaced',
  verify: 'Verify',
  verified: 'Document verified',
  verifiedBy: ({ reviewedByName, reviewedAt }) => `Verified by ${reviewedByName}, ${formatDateTime(reviewedAt)}`,
  reject: 'Reject',
  confirmReject: 'Reject document',
  rejectExplanation: ({ isShared }) =>
    `${isShared ? 'It is rejected for every unit that it covers. ' : ''}The uploader sees your reason and can upload a replacement.`,
  rejected: 'Document rejected',
  rejectedBy: ({ reviewedByName, rejectReason }) => `Rejected by ${reviewedByName}: ${rejectReason}`,
  replace: 'Upload replacement',
  share: 'Share',
  saveToDevice: 'Save to phone',
  savedToDevice: 'Saved to your phone',
  previewFailed: { title: 'No preview for this file', message: 'Share it to open it in another app.' },
};

export const handoverText = {
  action: 'Handover',
  share: 'Share handover',
  generateAgain: 'Generate again',
  generated: ({ isDraft }) =>
    isDraft ? 'Draft handover generated. It lists what is still open.' : 'Handover generated',
  refusedTitle: 'Not ready for handover',
  reviewCertificate: 'Review the pending certificate',
  uploadCertificate: 'Upload a certificate',
  outdatedNotice: "The unit's record has changed since this handover was generated",
};

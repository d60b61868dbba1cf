// The catalogue of API errors: each stable code with its HTTP status and the message that a user sees.

export const ERROR_CATALOGUE = {
  INVALID_INPUT: [400, 'Some details are missing or not valid'],
  UNREADABLE_SPREADSHEET: [400, "The spreadsheet can't be read"],
  MALFORMED_REQUEST: [400, 'The request could not be read'],

  UNAUTHENTICATED: [401, 'You have been signed out. Sign in again.'],
  INVALID_CODE: [401, 'That code is wrong or has expired'],
  INVALID_TRACKING_TOKEN: [401, 'This tracking link is no longer valid'],

  FORBIDDEN: [403, "Your role doesn't allow this"],
  HTTPS_REQUIRED: [403, 'This server accepts HTTPS connections only'],
  UNIT_NOT_ASSIGNED: [403, "This unit isn't assigned to you"],
  SITE_NOT_ASSIGNED: [403, 'You have no units at this site'],
  SHIPMENT_NOT_ASSIGNED: [403, 'You have no units in this shipment'],
  STAGE_FORBIDDEN: [403, "Your role can't move a unit into that stage"],
  CHECKLIST_FORBIDDEN: [403, "Your role can't fill in this stage's checklist"],

  NOT_INVITED: [404, 'Ask your admin for access'],
  ROUTE_NOT_FOUND: [404, 'This server has no such endpoint'],
  UNIT_NOT_FOUND: [404, 'Unit not found'],
  SITE_NOT_FOUND: [404, 'Site not found'],
  USER_NOT_FOUND: [404, 'User not found'],
  SHIPMENT_NOT_FOUND: [404, 'Shipment not found'],
  DOCUMENT_NOT_FOUND: [404, 'Document not found'],
  PHOTO_NOT_FOUND: [404, 'Photo not found'],
  DEFECT_NOT_FOUND: [404, 'Defect not found'],
  CHECKLIST_ITEM_NOT_FOUND: [404, 'Checklist item not found'],
  UNIT_NOT_IN_SHIPMENT: [404, "This unit isn't in the shipment"],

  IDEMPOTENCY_KEY_REUSED: [409, 'This Idempotency-Key was already used for another request'],
  ID_IN_USE: [409, 'This record has already been saved'],
  EMAIL_ALREADY_INVITED: [409, 'This e-mail address has already been invited'],
  LAST_ADMIN: [409, 'This is the last active admin. Make someone else an admin first.'],
  UNIT_ALREADY_REGISTERED: [409, 'Unit already registered'],
  UNIT_ARCHIVED: [409, "This unit is archived and can't be changed"],
  STAGE_CONFLICT: [409, 'Someone else has already moved this unit'],
  NO_NEXT_STAGE: [409, 'This unit is already at the last stage'],
  NO_PREVIOUS_STAGE: [409, 'This unit is at the first stage'],
  CHECKLIST_INCOMPLETE: [409, "This stage's checklist isn't finished"],
  BLOCKING_DEFECT: [409, 'A blocking defect must be resolved first'],
  EVIDENCE_LOCKED: [409, "The unit has left this stage, so its ticks, notes and photos can't be removed"],
  READING_PERMANENT: [409, "A reading can't be removed. Record a new one instead."],
  READING_UNIT_CONFLICT: [409, "This item's unit of measurement has changed. Record the reading again."],
  NOT_APPLICABLE_REFUSED: [409, "This item can't be marked as not applicable"],
  TEMPLATE_ORDER_CONFLICT: [409, "This stage's checklist has changed. Refresh it and try again."],
  DEFECT_STATUS_CONFLICT: [409, "Someone else has already changed this defect's status"],
  DEFECT_PHOTO_PERMANENT: [409, "A defect's photos can't be removed"],
  DOCUMENT_ALREADY_DECIDED: [409, 'This document has already been reviewed'],
  DOCUMENT_NOT_REJECTED: [409, 'Only a rejected document can be replaced'],
  HANDOVER_STAGE_NOT_REACHED: [409, 'A handover needs the unit to be at Commissioning or Active Operation'],
  HANDOVER_CERTIFICATE_MISSING: [409, 'A handover needs at least one verified certificate'],
  HANDOVER_REVISION_CONFLICT: [409, "The unit's record changed while the handover was being made. Generate it again."],
  ACCEPTANCE_REFUSED: [409, 'Every listed unit needs a current, final handover before the site is signed for'],
  DIRECT_DELIVERY_REFUSED: [409, 'This unit has already been dispatched'],
  REFERENCE_IN_USE: [409, 'Another shipment already has this reference'],
  UNIT_IN_ACTIVE_SHIPMENT: [409, 'This unit is already in another active shipment'],
  SHIPMENT_NOT_PLANNED: [409, 'Units can be added or removed only while a shipment is planned'],
  SHIPMENT_NOT_ACTIVE: [409, 'This shipment has ended'],
  SHIPMENT_EMPTY: [409, 'Add at least one unit before the shipment leaves'],
  SHIPMENT_STATUS_CONFLICT: [409, "The shipment can't change to that status from its current one"],

  BODY_TOO_LARGE: [413, 'The request is too large'],
  FILE_TOO_LARGE: [413, 'The file is larger than 20 MB'],
  TOO_MANY_ROWS: [413, 'The spreadsheet has more than 50,000 rows. Split it and import each part.'],
  IMAGE_TOO_LARGE: [413, 'The image is larger than 120 megapixels'],
  UNSUPPORTED_FILE_TYPE: [415, "This kind of file isn't accepted"],
  INCOMPLETE_PDF: [415, 'The PDF is incomplete. Download or export it again, then upload the new copy.'],
  UNREADABLE_IMAGE: [415, "The image is damaged and can't be read"],

  SIGN_IN_LOCKED: [429, 'Too many wrong codes. Try again in 15 minutes.'],
  RATE_LIMITED: [429, 'Too many requests. Try again in a few minutes.'],

  INTERNAL_ERROR: [500, 'Something went wrong on the server. Try again.'],
  DATABASE_UNAVAILABLE: [503, "The server can't reach its database. Try again shortly."],
  MAIL_UNAVAILABLE: [503, "The e-mail couldn't be sent. Try again shortly."],
  STORAGE_UNAVAILABLE: [503, "The server's file storage is full or unavailable. Tell your admin."],
};

/** An error of the catalogue. The server responds with it, and the app rebuilds it from the response. */
export class ApiError extends Error {
  constructor(code, { message, details, status, cause } = {}) {
    // A newer server can send a code that this catalogue lacks, together with its status and message.
    const [defaultStatus, defaultMessage] = ERROR_CATALOGUE[code] ?? ERROR_CATALOGUE.INTERNAL_ERROR;
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? defaultStatus;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Returns a 400 error. `fields` maps each invalid field's name to its message. */
export function createFieldError(fields) {
  const message = [...new Set(Object.values(fields))].join('. ');
  return new ApiError('INVALID_INPUT', { message, details: { fields } });
}

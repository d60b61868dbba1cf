export { AuditTrailScreen as default } from '../../../../screens/AuditTrailScreen.js';

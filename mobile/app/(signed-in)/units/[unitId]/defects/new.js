export { ReportDefectScreen as default } from '../../../../../screens/ReportDefectScreen.js';

export { DefectScreen as default } from '../../../../../screens/DefectScreen.js';

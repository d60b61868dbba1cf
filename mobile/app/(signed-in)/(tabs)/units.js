export { UnitListScreen as default } from '../../../screens/UnitListScreen.js';

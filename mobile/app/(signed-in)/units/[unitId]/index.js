export { UnitDetailScreen as default } from '../../../../screens/UnitDetailScreen.js';

export { EditUnitScreen as default } from '../../../../screens/EditUnitScreen.js';

export { RegisterUnitScreen as default } from '../../../screens/RegisterUnitScreen.js';

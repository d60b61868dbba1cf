export { ScanRegistrationScreen as default } from '../../../screens/ScanRegistrationScreen.js';

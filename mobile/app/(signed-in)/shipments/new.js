export { CreateShipmentScreen as default } from '../../../screens/CreateShipmentScreen.js';

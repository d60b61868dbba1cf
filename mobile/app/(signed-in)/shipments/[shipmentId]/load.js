export { LoadShipmentScreen as default } from '../../../../screens/LoadShipmentScreen.js';

export { ReceiveShipmentScreen as default } from '../../../../screens/ReceiveShipmentScreen.js';

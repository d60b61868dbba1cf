export { EditShipmentScreen as default } from '../../../../screens/EditShipmentScreen.js';

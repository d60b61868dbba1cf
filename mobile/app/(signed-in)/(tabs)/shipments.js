export { ShipmentListScreen as default } from '../../../screens/ShipmentListScreen.js';

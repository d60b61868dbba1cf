export { EditUserScreen as default } from '../../../../screens/EditUserScreen.js';

export { InviteUserScreen as default } from '../../../screens/InviteUserScreen.js';

export { UserListScreen as default } from '../../../screens/UserListScreen.js';

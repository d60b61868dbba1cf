export { UserDetailScreen as default } from '../../../../screens/UserDetailScreen.js';

export { SiteListScreen as default } from '../../../screens/SiteListScreen.js';

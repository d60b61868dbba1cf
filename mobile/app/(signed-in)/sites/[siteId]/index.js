export { SiteDetailScreen as default } from '../../../../screens/SiteDetailScreen.js';

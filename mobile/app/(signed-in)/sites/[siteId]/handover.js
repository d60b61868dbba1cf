export { SiteHandoverScreen as default } from '../../../../screens/SiteHandoverScreen.js';

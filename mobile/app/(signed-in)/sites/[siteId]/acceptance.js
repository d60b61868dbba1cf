export { SiteAcceptanceScreen as default } from '../../../../screens/SiteAcceptanceScreen.js';

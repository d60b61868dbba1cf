export { EditSiteScreen as default } from '../../../../screens/EditSiteScreen.js';

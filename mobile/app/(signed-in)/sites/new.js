export { CreateSiteScreen as default } from '../../../screens/CreateSiteScreen.js';

export { ImportSitesScreen as default } from '../../../screens/ImportScreen.js';

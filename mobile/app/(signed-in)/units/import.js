export { ImportUnitsScreen as default } from '../../../screens/ImportScreen.js';

export { FilteredUnitListScreen as default } from '../../../screens/UnitListScreen.js';

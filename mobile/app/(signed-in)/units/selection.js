export { SelectionScreen as default } from '../../../screens/SelectionScreen.js';

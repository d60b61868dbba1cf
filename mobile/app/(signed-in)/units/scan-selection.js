export { ScanSelectionScreen as default } from '../../../screens/ScanSelectionScreen.js';

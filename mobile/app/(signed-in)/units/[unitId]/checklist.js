export { ChecklistScreen as default } from '../../../../screens/ChecklistScreen.js';

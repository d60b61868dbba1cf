export { AddTemplateItemScreen as default } from '../../../screens/AddTemplateItemScreen.js';

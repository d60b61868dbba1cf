export { EditTemplateItemScreen as default } from '../../../screens/EditTemplateItemScreen.js';

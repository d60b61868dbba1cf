export { TemplateListScreen as default } from '../../../screens/TemplateListScreen.js';

export { QueueScreen as default } from '../../screens/QueueScreen.js';

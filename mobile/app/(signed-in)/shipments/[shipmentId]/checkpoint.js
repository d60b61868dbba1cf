export { AddCheckpointScreen as default } from '../../../../screens/AddCheckpointScreen.js';

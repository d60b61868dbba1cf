export { StageDayLimitsScreen as default } from '../../screens/StageDayLimitsScreen.js';

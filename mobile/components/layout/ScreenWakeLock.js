// Keeps the screen on while it is mounted.
import { useAdapters } from '../../contexts/AppContext.js';

export function ScreenWakeLock() {
  useAdapters().keepAwake.useKeepAwake();
  return null;
}

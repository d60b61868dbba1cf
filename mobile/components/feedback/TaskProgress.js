// The progress of a long task, during which the screen stays on.
import { ScreenWakeLock } from '../layout/ScreenWakeLock.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

export function TaskProgress({ label, fraction }) {
  return (
    <>
      <ScreenWakeLock />
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
}

// A horizontal progress bar.
import * as Progress from '@rn-primitives/progress';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }) {
  const { tones } = useTheme();
  const percent = Math.floor(fraction * 100);
  // The primitives merge `style` as an object, so it cannot be an array.
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      style={{ ...styles.track, backgroundColor: tones.neutral.background }}
    >
      <Progress.Indicator style={{ ...styles.indicator, width: `${percent}%`, backgroundColor: tones.accent.text }} />
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginVertical: SPACING.tight, overflow: 'hidden', borderRadius: RADII.pill },
  indicator: { height: '100%', borderRadius: RADII.pill },
});

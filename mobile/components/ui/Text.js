// Text in one of the type tokens.
import { Text as NativeText } from 'react-native';
import { TEXT_STYLES } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';

const DEFAULT_MAX_SCALE = 2;
// Text that is already large, or that shares a line with five other tabs, grows less.
const MAX_SCALES = { tabTitle: 1.3, heading: 1.5, screenTitle: 1.5, largeCode: 1.4, tabLabel: 1 };

export function Text({ variant = 'body', tone, isSecondary, style, ...props }) {
  const { colors, tones } = useTheme();
  const color = tones[tone]?.text ?? (isSecondary ? colors.textSecondary : colors.text);
  const maxScale = MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[TEXT_STYLES[variant], { color, minWidth: 0 }, style]}
      {...props}
    />
  );
}

// Draws a signature at the full width of its container.
import { getSignaturePath } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Text } from '../ui/Text.js';

export function Signature({ signature, placeholder, ...viewProps }) {
  const { colors } = useTheme();
  const { width, height, strokes } = signature;
  return (
    <View accessible role="img" style={[styles.frame, { aspectRatio: width / height }]} {...viewProps}>
      <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%" style={styles.drawing}>
        <Path
          d={getSignaturePath(signature)}
          fill="none"
          stroke={colors.text}
          strokeWidth={width / 140}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {strokes.length === 0 && (
        <Text isSecondary style={styles.placeholder}>
          {placeholder}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: '100%' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  placeholder: { pointerEvents: 'none' },
});

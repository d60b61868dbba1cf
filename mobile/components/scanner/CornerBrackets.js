// The four corner brackets that show where to hold a label.
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { OVERLAY_COLORS } from '../../constants/colors.js';

const BRACKETS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';
const SIZE = 220;

export function CornerBrackets() {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.frame}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {/* The outline keeps the brackets visible on a white enclosure. */}
          <Path d={BRACKETS_PATH} fill="none" stroke={OVERLAY_COLORS.control} strokeWidth={3} strokeLinecap="round" />
          <Path d={BRACKETS_PATH} fill="none" stroke={OVERLAY_COLORS.text} strokeWidth={1.8} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { flex: 1, width: SIZE, maxHeight: SIZE },
});

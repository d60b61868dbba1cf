// A decorative Ionicons icon, bare or on a tile.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function Icon({ name, size = 20, color }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.textSecondary} />;
}

export function IconTile({ name, tone = 'neutral', size = SIZES.iconTile }) {
  const { text, background } = useTheme().tones[tone];
  const borderRadius = (RADII.tile * size) / SIZES.iconTile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: background }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

// A display-only map. A build without a maps key shows the markers' coordinates instead.
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/design.js';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatCoordinates } from '../../utils/formatting.js';
import { Row } from './Row.js';
import { Section } from './Section.js';

/** `markers` are `{ id, latitude, longitude, title, color, onPress? }`. */
export function MapCard({ markers, route = [], height = 220 }) {
  const { MapView, isMapAvailable } = useAdapters();
  const { colors, tones, isDark } = useTheme();

  if (!isMapAvailable) {
    return (
      <Section>
        {markers.map((marker) => (
          <Row
            key={marker.id}
            icon="location"
            title={marker.title}
            detail={formatCoordinates(marker)}
            onPress={marker.onPress}
          />
        ))}
      </Section>
    );
  }
  return (
    <View style={[styles.frame, { height, borderColor: colors.border }]}>
      <MapView markers={markers} route={route} routeColor={tones.accent.text} isDark={isDark} style={styles.map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.group },
  map: { flex: 1 },
});

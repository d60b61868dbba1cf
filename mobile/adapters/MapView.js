// A display-only map, fitted to its markers and route: Apple Maps on iOS and Google Maps on Android.
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polyline } from 'react-native-maps';
import { getMapRegion } from './mapRegion.js';

/** An Android build without a Google Maps key crashes when a map mounts. Expo Go has a key of its own. */
export function canRenderMap() {
  return Platform.OS !== 'android' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

function getCoordinate({ latitude, longitude }) {
  return { latitude, longitude };
}

/** Gestures are off so that the screen around the map scrolls. */
export function MapView({ markers = [], route = [], routeColor, isDark, style }) {
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <View style={[styles.container, style]}>
      <NativeMapView
        // Android reads userInterfaceStyle only on mount.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        style={StyleSheet.absoluteFill}
        region={getMapRegion([...markers, ...route])}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {route.length > 1 && (
          <Polyline coordinates={route.map(getCoordinate)} strokeColor={routeColor} strokeWidth={4} geodesic />
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={getCoordinate(marker)}
            title={marker.title}
            pinColor={marker.color}
            onPress={() => marker.onPress?.()}
          />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});

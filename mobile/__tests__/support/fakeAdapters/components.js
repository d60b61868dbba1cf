// The map, date picker and PDF viewer as plain views whose props a test can read.
import { act, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

function MapView({ markers = [], ...props }) {
  return (
    <View testID="map" markers={markers} {...props}>
      {markers.map((marker) => (
        <Pressable key={marker.id} testID="map-marker" accessibilityLabel={marker.title} onPress={marker.onPress} />
      ))}
    </View>
  );
}

function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

function PdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}

/** Confirms `date` in the open picker, which then closes as Android's dialog does. */
function pickDate(date) {
  const { onChange, onClose } = screen.getByTestId('date-time-picker').props;
  act(() => {
    onChange(date);
    onClose();
  });
}

export function createFakeComponents() {
  return { components: { MapView, isMapAvailable: true, DateTimePicker, PdfViewer }, controls: { pickDate } };
}

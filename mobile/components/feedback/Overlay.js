// Renders sheets and viewers above the screens, and hides everything below the top one from screen readers.
import { createContext, use, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayContext = createContext(null);

export function Layer({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const value = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayContext value={value}>
      <Portal.Host>
        <Layer isCovered={overlayIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayContext>
  );
}

export function Overlay({ children }) {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = use(OverlayContext);
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <Portal>
      <Layer isCovered={overlayIds.slice(0, -1).includes(overlayId)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

// The camera preview with its corner brackets and translucent controls.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS } from '../../constants/colors.js';
import { CONTENT_COLUMN, RADII, SIZES, SPACING } from '../../constants/design.js';
import { useAdapters } from '../../contexts/AppContext.js';
import { commonText } from '../../locales/common.js';
import { scannerText } from '../../locales/scanner.js';
import { navigateBack } from '../../utils/navigation.js';
import { StatusNotices } from '../layout/StatusNotices.js';
import { IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { CornerBrackets } from './CornerBrackets.js';

// The camera reports a code in every frame. It counts again only after it has been out of view for this long.
const REPEAT_INTERVAL_MS = 1500;

function useScanHandler({ isActive, isPaused, onCode }) {
  const lastSeenTimes = useRef(new Map());
  useEffect(() => lastSeenTimes.current.clear(), [isActive]);

  return function handleScan(code) {
    const isRepeat = Date.now() - lastSeenTimes.current.get(code) < REPEAT_INTERVAL_MS;
    if (isPaused && !isRepeat) return;
    lastSeenTimes.current.set(code, Date.now());
    if (!isRepeat) onCode(code);
  };
}

export function CameraScreen({
  title,
  hint,
  isTab,
  isActive,
  isPaused,
  actions = [],
  onCode,
  onBack = navigateBack,
  children,
}) {
  const { ScannerView } = useAdapters().camera;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleScan = useScanHandler({ isActive, isPaused, onCode });

  const torchAction = isTorchOn
    ? {
        label: scannerText.torchOff,
        icon: 'flashlight',
        color: OVERLAY_COLORS.background,
        style: styles.activeControl,
        onPress: () => setIsTorchOn(false),
      }
    : { label: scannerText.torchOn, icon: 'flashlight-outline', onPress: () => setIsTorchOn(true) };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isActive && <StatusBar style="light" />}
      <View onTouchStart={Keyboard.dismiss} style={StyleSheet.absoluteFill}>
        <ScannerView isActive={isActive} isTorchOn={isTorchOn} onScan={handleScan} style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.header, { marginTop: insets.top }]}>
        {!isTab && <IconButton label={commonText.back} icon="arrow-back" onPress={onBack} style={styles.control} />}
        <View style={[styles.control, styles.title]}>
          <Text role="heading" variant="button" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </View>
        {[...actions.filter(Boolean), torchAction].map((action) => (
          <IconButton key={action.label} style={styles.control} {...action} />
        ))}
      </View>
      <StatusNotices />
      <CornerBrackets />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { marginBottom: isTab ? 0 : insets.bottom }]}
        contentContainerStyle={styles.panelContent}
      >
        {hint && (
          <Text variant="label" style={styles.hint}>
            {hint}
          </Text>
        )}
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  header: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  control: { borderWidth: 1, borderColor: OVERLAY_COLORS.border, backgroundColor: OVERLAY_COLORS.control },
  activeControl: { backgroundColor: OVERLAY_COLORS.text },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginRight: 'auto',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.card,
  },
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginBottom: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.tile,
    backgroundColor: OVERLAY_COLORS.control,
    textAlign: 'center',
  },
  panel: { flexGrow: 0 },
  panelContent: { ...CONTENT_COLUMN, gap: SPACING.small, padding: SPACING.gutter },
});

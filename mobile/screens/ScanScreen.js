// The Scan tab: a known code opens its unit, and an unknown one offers registration.
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../components/feedback/Sheet.js';
import { CodeScanner } from '../components/scanner/CodeScanner.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Card } from '../components/ui/Card.js';
import { Chip } from '../components/ui/Chip.js';
import { Text } from '../components/ui/Text.js';
import { SPACING } from '../constants/design.js';
import { useAdapters } from '../contexts/AppContext.js';
import { usePermission, useServices } from '../contexts/UserContext.js';
import { useTask } from '../hooks/queries.js';
import { useSheet } from '../hooks/sheets.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { scannerText } from '../locales/scanner.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { formatCode } from '../utils/formatting.js';

function LookupFailureSheet({ code, failure, onClose }) {
  const canRegister = usePermission('registerUnits') && failure === 'unregistered';
  const { title, message } = scannerText.failures[failure];

  function openRegistration() {
    onClose();
    router.navigate({ pathname: '/units/new', params: { code } });
  }

  const buttons = [
    { label: scannerText.scanAgain, tone: 'neutral', onPress: onClose },
    canRegister && { label: scannerText.registerUnit, onPress: openRegistration },
  ];
  return (
    <Sheet title={title} footer={<ButtonRow buttons={buttons} />} onClose={onClose}>
      <Text isSecondary>{message}</Text>
      <Card>
        <Text selectable variant="code">
          {formatCode(code)}
        </Text>
      </Card>
    </Sheet>
  );
}

function ScanModes() {
  const canRegister = usePermission('registerUnits');
  return (
    <View style={styles.modes}>
      <Chip
        label={scanSessionText.modes.select}
        icon="layers-outline"
        onPress={() => router.navigate('/units/scan-selection')}
      />
      {canRegister && (
        <Chip
          label={scanSessionText.modes.register}
          icon="add-circle-outline"
          onPress={() => router.navigate('/units/scan-registration')}
        />
      )}
    </View>
  );
}

export function ScanScreen() {
  const services = useServices();
  const { haptics } = useAdapters();
  const { sheet, openSheet } = useSheet();
  const navigation = useNavigation();
  const latestCode = useRef(null);

  const lookup = useTask(async (code) => {
    latestCode.current = code;
    const { unit, failure } = await lookUpUnit(services, code);
    // One frame can hold two labels, and the user can enter another code or leave during a slow lookup.
    if (code !== latestCode.current || !navigation.isFocused()) return;
    if (unit) {
      haptics.signalSuccess();
      return router.navigate(`/units/${unit.id}`);
    }
    haptics.signalWarning();
    openSheet(LookupFailureSheet, { code, failure });
  });

  return (
    <>
      <CodeScanner
        isTab
        title={scannerText.title}
        hint={scannerText.hint}
        isBusy={lookup.isRunning}
        isPaused={lookup.isRunning || sheet !== null}
        onCode={lookup.run}
      >
        <ScanModes />
      </CodeScanner>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
});

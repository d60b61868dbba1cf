// Shows the code that the unit form will store, and replaces it with a scanned label.
import { useRef, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { scannerText } from '../../locales/scanner.js';
import { unitText } from '../../locales/units.js';
import { formatCode } from '../../utils/formatting.js';
import { getLabelFields } from '../../utils/labelFields.js';
import { Overlay } from '../feedback/Overlay.js';
import { ChoiceField } from '../forms/Field.js';
import { CodeScanner } from '../scanner/CodeScanner.js';

function LabelScanner({ onCode, onClose }) {
  const hasScanned = useRef(false);
  useBackButton(onClose);

  /** One frame can hold two labels, whose fields must not be mixed. */
  function handleCode(code) {
    if (!hasScanned.current) onCode(code);
    hasScanned.current = true;
  }

  return (
    <Overlay>
      <View aria-modal style={StyleSheet.absoluteFill}>
        <CodeScanner title={unitText.scanLabel} hint={scannerText.hint} onCode={handleCode} onBack={onClose} />
      </View>
    </Overlay>
  );
}

/** `unit` holds the form's initial values, without the defaults. */
export function LabelCodeField({ unit }) {
  const { getFieldState, getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'qrCode' });
  const serial = useWatch({ name: 'serial' });
  const { showSuccess, showWarning } = useFeedback();
  const [isScanning, setIsScanning] = useState(false);

  function startScanning() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  /** The label fills only the fields that are still empty or at their default. */
  function applyLabel(payload) {
    const { qrCode, ...labelFields } = getLabelFields(payload);
    for (const [name, value] of Object.entries(labelFields)) {
      const hasValue = getValues(name) && (unit[name] || getFieldState(name).isDirty);
      if (!hasValue) setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
    }
    setIsScanning(false);

    const code = qrCode ?? labelFields.serial;
    if (!code) return showWarning(unitText.notUnitLabel);
    field.onChange(code);
    showSuccess(unitText.labelScanned);
  }

  return (
    <>
      <ChoiceField
        label={unitText.fields.qrCode}
        hint={unitText.labelCodeHint}
        icon="scan"
        text={formatCode(field.value ?? serial.trim())}
        textVariant="code"
        placeholder={unitText.serialAsCode}
        error={fieldState.error}
        onPress={startScanning}
        onClear={field.value && (() => field.onChange(null))}
      />
      {isScanning && <LabelScanner onCode={applyLabel} onClose={() => setIsScanning(false)} />}
    </>
  );
}

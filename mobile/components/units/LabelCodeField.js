// Shows the code that the unit form will store, and replaces it with a scanned label.
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { unitText } from '../../locales/units.js';
import { formatCode } from '../../utils/formatting.js';
import { getDistinctLabelCode, getLabelFields } from '../../utils/labelFields.js';
import { ChoiceField } from '../forms/Field.js';
import { CodeScanner } from '../scanner/CodeScanner.js';

function LabelScanner({ onCode, onClose }) {
  useBackButton(onClose);
  return (
    <Portal>
      <CodeScanner title={unitText.scanLabel} onCode={onCode} onBack={onClose} />
    </Portal>
  );
}

export function LabelCodeField() {
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'qrCode' });
  const serial = useWatch({ name: 'serial' });
  const { showSuccess, showWarning } = useFeedback();
  const [isScanning, setIsScanning] = useState(false);

  function startScanning() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  /** The label fills only the fields that are still empty. */
  function applyLabel(payload) {
    const { qrCode, ...labelFields } = getLabelFields(payload);
    for (const [name, value] of Object.entries(labelFields)) {
      if (!getValues(name)) setValue(name, String(value), { shouldDirty: true });
    }
    setIsScanning(false);

    const code = qrCode ?? labelFields.serial;
    if (!code) return showWarning(unitText.notUnitLabel);
    field.onChange(getDistinctLabelCode({ qrCode: code, serial: getValues('serial') }));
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

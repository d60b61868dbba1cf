// A bottom sheet with a pad to sign on with a finger.
import { signatureSchema } from '@cellhaul/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/forms.js';
import { acceptanceText } from '../../locales/acceptances.js';
import { Field } from '../forms/Field.js';
import { FormSheet } from '../forms/FormSheet.js';
import { Button } from '../ui/Button.js';
import { Signature } from './Signature.js';

// Points are stored in these coordinates, whatever the pad's size on screen.
const EMPTY_SIGNATURE = { width: 1000, height: 450, strokes: [] };

const formSchema = z.object({ signature: signatureSchema });

function SignaturePad({ name }) {
  const { field, fieldState } = useController({ name });
  const { getValues, setValue } = useFormContext();
  const [padWidth, setPadWidth] = useState(EMPTY_SIGNATURE.width);

  /** Reads the form rather than `field.value`, because several points can arrive between two renders. */
  function addPoint({ x, y }, { isNewStroke }) {
    const { width, height, strokes } = getValues(name);
    const scaleCoordinate = (value, limit) => Math.min(limit, Math.max(0, Math.round((value * width) / padWidth)));
    const point = [scaleCoordinate(x, width), scaleCoordinate(y, height)];
    const newStrokes = isNewStroke
      ? [...strokes, [point]]
      : [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
    // Validating here would remove the error message, and so move the pad, in the middle of a stroke.
    setValue(name, { width, height, strokes: newStrokes }, { shouldDirty: true });
  }

  // With no minimum distance the pan takes the touch before the sheet can scroll.
  const gesture = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => addPoint(event, { isNewStroke: true }))
    .onUpdate((event) => addPoint(event, { isNewStroke: false }));

  return (
    <>
      <Field label={acceptanceText.signature} error={fieldState.error}>
        <GestureDetector gesture={gesture}>
          <Signature
            signature={field.value}
            placeholder={acceptanceText.signHere}
            aria-label={acceptanceText.signHere}
            onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          />
        </GestureDetector>
      </Field>
      <Button
        label={acceptanceText.clearSignature}
        tone="neutral"
        isDisabled={field.value.strokes.length === 0}
        onPress={() => field.onChange(EMPTY_SIGNATURE)}
      />
    </>
  );
}

export function SignatureSheet({ title, onSign, onClose }) {
  const form = useSchemaForm(formSchema, { signature: EMPTY_SIGNATURE });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={acceptanceText.confirmSignature}
      onSubmit={({ signature }) => onSign(signature)}
      onClose={onClose}
    >
      <SignaturePad name="signature" />
    </FormSheet>
  );
}

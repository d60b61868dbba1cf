// A pad to sign on with a finger, bound to the enclosing form by `name`.
import { getSignaturePath } from '@cellhaul/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { acceptanceText } from '../../locales/acceptances.js';
import { commonText } from '../../locales/common.js';
import { Field } from '../forms/Field.js';
import { IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

/** Points are stored in these coordinates, whatever the pad's size on screen. */
export const EMPTY_SIGNATURE = { width: 1000, height: 450, strokes: [] };

export function Signature({ signature, children, ...viewProps }) {
  const { colors } = useTheme();
  const { width, height } = signature;
  return (
    <View accessible role="img" style={[styles.pad, { aspectRatio: width / height }]} {...viewProps}>
      <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%" style={styles.drawing}>
        <Path
          d={getSignaturePath(signature)}
          fill="none"
          stroke={colors.text}
          strokeWidth={width / 140}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {children}
    </View>
  );
}

export function SignatureField({ name, label }) {
  const { field, fieldState } = useController({ name });
  const { getValues } = useFormContext();
  const [padWidth, setPadWidth] = useState(EMPTY_SIGNATURE.width);

  /** Reads the form rather than `field.value`, because several points can arrive between two renders. */
  function addPoint({ x, y }, { isNewStroke }) {
    const { width, height, strokes } = getValues(name);
    const scaleCoordinate = (value, limit) => Math.min(limit, Math.max(0, Math.round((value * width) / padWidth)));
    const point = [scaleCoordinate(x, width), scaleCoordinate(y, height)];
    const newStrokes = isNewStroke
      ? [...strokes, [point]]
      : [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
    field.onChange({ width, height, strokes: newStrokes });
  }

  // With no minimum distance the pan takes the touch before the form can scroll.
  const gesture = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => addPoint(event, { isNewStroke: true }))
    .onUpdate((event) => addPoint(event, { isNewStroke: false }));

  const isEmpty = field.value.strokes.length === 0;
  return (
    <Field label={label} error={fieldState.error}>
      <GestureDetector gesture={gesture}>
        <Signature
          signature={field.value}
          aria-label={label}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        >
          {isEmpty && (
            <Text isSecondary style={styles.placeholder}>
              {acceptanceText.signHere}
            </Text>
          )}
        </Signature>
      </GestureDetector>
      {!isEmpty && (
        <IconButton
          label={commonText.clearField(label)}
          icon="close"
          onPress={() => field.onChange(EMPTY_SIGNATURE)}
          style={styles.clearButton}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center', width: '100%' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  placeholder: { pointerEvents: 'none' },
  clearButton: { position: 'absolute', top: 0, right: 0 },
});

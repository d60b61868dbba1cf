// A unit's progress through the 12 stages, as one segment for each.
import { getStagePhase, hasReachedStage, STAGES } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function StageProgress({ unit }) {
  const { phaseColors, tones } = useTheme();
  const getColor = (stage) =>
    hasReachedStage(unit, stage) ? phaseColors[getStagePhase(stage)] : tones.neutral.background;
  return (
    <View aria-hidden style={styles.track}>
      {STAGES.map((stage) => (
        <View key={stage} style={[styles.segment, { backgroundColor: getColor(stage) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill },
});

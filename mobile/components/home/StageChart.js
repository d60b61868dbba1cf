// The number of units at each stage, as a bar chart above its key. Every bar and key opens that stage's units.
import { getStagePhase, STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatCount } from '../../locales/common.js';
import { homeText } from '../../locales/home.js';
import { formatNumber } from '../../utils/formatting.js';
import { openUnitList } from '../../utils/navigation.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const CHART_HEIGHT = 96;
const BAR_SPACING = 6;
const MIN_KEY_WIDTH = 150;

function StageBars({ stageCounts }) {
  const { colors, phaseColors } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = STAGES.map((stage, index) => ({
    value: stageCounts[stage],
    label: String(index + 1),
    frontColor: phaseColors[getStagePhase(stage)],
    onPress: () => openUnitList({ stage }),
  }));

  return (
    <View
      aria-hidden
      testID="stage-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={bars}
          width={width}
          height={CHART_HEIGHT}
          maxValue={Math.max(...Object.values(stageCounts))}
          barWidth={width / STAGES.length - BAR_SPACING}
          spacing={BAR_SPACING}
          initialSpacing={BAR_SPACING / 2}
          endSpacing={0}
          barBorderTopLeftRadius={BAR_SPACING}
          barBorderTopRightRadius={BAR_SPACING}
          xAxisColor={colors.border}
          xAxisLabelTextStyle={[TEXT_STYLES.tabLabel, { color: colors.textSecondary }]}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          hideRules
          disableScroll
        />
      )}
    </View>
  );
}

function StageKey({ stage, position, count }) {
  const { text, background } = useTheme().tones[getStagePhase(stage)];
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${STAGE_NAMES[stage]}, ${formatCount(count, 'unit')}`}
      onPress={() => openUnitList({ stage })}
      style={[styles.key, { minWidth: Math.min(MIN_KEY_WIDTH * fontScale, 260) }]}
    >
      <View style={[styles.position, { backgroundColor: background }]}>
        <Text variant="tabLabel" style={{ color: text }}>
          {position}
        </Text>
      </View>
      <Text variant="detail" style={styles.name}>
        {STAGE_NAMES[stage]}
      </Text>
      <Text variant="button" isSecondary={count === 0}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

export function StageChart({ stageCounts }) {
  return (
    <Section title={homeText.unitsByStage}>
      <StageBars stageCounts={stageCounts} />
      <View style={styles.keys}>
        {STAGES.map((stage, index) => (
          <StageKey key={stage} stage={stage} position={index + 1} count={stageCounts[stage]} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT + 36, marginHorizontal: SPACING.gutter, marginTop: SPACING.medium },
  keys: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.tight },
  key: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
  },
  position: { alignItems: 'center', justifyContent: 'center', width: 22, height: 22, borderRadius: RADII.badge },
  name: { flex: 1 },
});

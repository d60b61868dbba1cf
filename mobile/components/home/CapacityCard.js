// The energy capacity in operation, against that of all units.
import { FINAL_STAGE } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/design.js';
import { homeText } from '../../locales/home.js';
import { formatEnergy } from '../../utils/formatting.js';
import { openUnitList } from '../../utils/navigation.js';
import { Card } from '../ui/Card.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function Figure({ label, energyKwh, filters, ...textProps }) {
  return (
    <Touchable onPress={() => openUnitList(filters)} style={styles.figure}>
      <Text variant="label" isSecondary>
        {label}
      </Text>
      <Text {...textProps}>{formatEnergy(energyKwh)}</Text>
    </Touchable>
  );
}

export function CapacityCard({ dashboard }) {
  const { operatingCapacityKwh, totalCapacityKwh, unitCount } = dashboard;
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          label={homeText.inOperation}
          energyKwh={operatingCapacityKwh}
          filters={{ stage: FINAL_STAGE }}
          variant="tabTitle"
          tone="accent"
        />
        <Figure label={homeText.fleetTotal(unitCount)} energyKwh={totalCapacityKwh} variant="heading" />
      </View>
      <ProgressBar fraction={operatingCapacityKwh / totalCapacityKwh} label={homeText.capacityProgress(dashboard)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.small },
  figure: { justifyContent: 'space-between', minHeight: SIZES.touchTarget },
});

import { sumBy } from '@fragrant-path/knowledge/arrays';
import type { OilComponent } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, seriesColors } from '../../theme/tokens';

function getMidpointPct({ minPct = 0, maxPct = 0 }: OilComponent): number {
  return (minPct + maxPct) / 2;
}

/** Draws each range at its midpoint. The list beside it gives the same figures as text. */
export function CompositionBar({
  components,
}: {
  components: OilComponent[];
}): ReactElement | null {
  const totalPct = sumBy(components, getMidpointPct);
  if (totalPct === 0) return null;
  return (
    <View aria-hidden style={styles.bar}>
      {components.map((component, index) => (
        <View
          key={component.moleculeId}
          style={{ flexGrow: getMidpointPct(component), backgroundColor: seriesColors[index] }}
        />
      ))}
      <View style={{ flexGrow: Math.max(0, 100 - totalPct), backgroundColor: colors.divider }} />
    </View>
  );
}

export function SeriesSwatch({ index }: { index: number }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 16, borderRadius: radii.pill, overflow: 'hidden' },
  swatch: { width: 12, height: 12, borderRadius: radii.pill },
});

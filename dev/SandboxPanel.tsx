import { refreshInBackground } from '@fragrant-path/frontend/src/api/entitlement';
import { AppText } from '@fragrant-path/frontend/src/components/base/AppText';
import { Chip, ChipRow, RadioChips } from '@fragrant-path/frontend/src/components/base/Chip';
import { formatDateTime } from '@fragrant-path/frontend/src/lib/dates';
import { useAccessStore } from '@fragrant-path/frontend/src/store/entitlementStore';
import { colors, spacing } from '@fragrant-path/frontend/src/theme/tokens';
import { capitalize } from '@fragrant-path/knowledge/formatting';
import { ENTITLEMENTS } from '@fragrant-path/knowledge/taxonomy';
import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setSandboxEntitlement } from './sandboxBilling';
import { advanceClock, getSandboxTime, useSandboxStore } from './sandboxState';
import { devServices } from './services';

const ENTITLEMENT_OPTIONS = ENTITLEMENTS.map((value) => ({ value, label: capitalize(value) }));
const CLOCK_STEPS = [
  { label: '−1 day', dayCount: -1 },
  { label: '+1 day', dayCount: 1 },
  { label: '+8 days', dayCount: 8 },
];
const FLAGS = [
  { label: 'Fail purchases', name: 'shouldFailPurchase' },
  { label: 'Store offline', name: 'isStoreOffline' },
  { label: 'Canned AI replies', name: 'usesCannedReplies' },
] as const;

function applyAndRefresh(applyChange: () => void): void {
  applyChange();
  void refreshInBackground(devServices);
}

function SandboxControls(): ReactElement {
  const sandbox = useSandboxStore();
  const entitlement = useAccessStore((access) => access.entitlement);
  return (
    <View style={styles.controls}>
      <RadioChips
        label="Entitlement"
        options={ENTITLEMENT_OPTIONS}
        value={entitlement}
        onChange={(value) => applyAndRefresh(() => setSandboxEntitlement(value))}
      />
      <ChipRow>
        {FLAGS.map(({ label, name }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={sandbox[name]}
            onPress={() => useSandboxStore.setState({ [name]: !sandbox[name] })}
          />
        ))}
        {CLOCK_STEPS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => applyAndRefresh(() => advanceClock(dayCount * millisecondsInDay))}
          />
        ))}
      </ChipRow>
      <AppText variant="caption">{`Clock: ${formatDateTime(getSandboxTime().toISOString())}`}</AppText>
    </View>
  );
}

/** A strip below the app. It takes its own space, so it covers no control. */
export function SandboxPanel(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text style={styles.handle}>Sandbox controls</Text>
      </Pressable>
      {isExpanded && <SandboxControls />}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    fontSize: 10,
    lineHeight: 18,
    textAlign: 'center',
    color: colors.textSecondary,
    backgroundColor: colors.softFill,
  },
  controls: { alignItems: 'center', padding: spacing.sm, backgroundColor: colors.surface },
});

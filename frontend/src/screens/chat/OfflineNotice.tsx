import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/base/Banner';
import { ScrollBody } from '../../components/base/Screen';
import { RedFlagBanner } from '../../components/domain/UrgentBanner';
import { spacing } from '../../theme/tokens';

/** Pinned above the transcript. Nothing can be sent, so red flags are found in the draft. */
export function OfflineNotice({ draft }: { draft: string }): ReactElement {
  return (
    <ScrollBody style={styles.notice} contentContainerStyle={styles.content}>
      <RedFlagBanner text={draft} />
      <Banner
        isAlert
        icon="offline"
        title="Needs a connection"
        message="Oils, conditions, points and Pain Guide still work offline."
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '80%' },
  content: { paddingBottom: spacing.sm },
});

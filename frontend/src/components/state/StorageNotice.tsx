import { formatCount } from '@fragrant-path/knowledge/formatting';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { retryFailedWrites, useStorageStatusStore } from '../../store/storage';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Layout';
import { FieldError } from '../base/TextField';

function NoticeStrip({
  message,
  actionLabel,
  onAction,
}: {
  message: string;
  actionLabel: string;
  onAction: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.strip, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Column isFlexible>
        <FieldError message={message} />
      </Column>
      <Button kind="quiet" label={actionLabel} onPress={onAction} />
    </Row>
  );
}

export function StorageNotice(): ReactElement | null {
  const { failedWrites, quarantinedCount } = useStorageStatusStore();
  if (Object.keys(failedWrites).length > 0) {
    return (
      <NoticeStrip
        message="Not saved: storage is full or unavailable. Delete some History, then retry."
        actionLabel="Retry saving"
        onAction={retryFailedWrites}
      />
    );
  }
  if (quarantinedCount > 0) {
    return (
      <NoticeStrip
        message={`We set aside ${formatCount(quarantinedCount, 'damaged record')}. Everything else is intact.`}
        actionLabel="OK"
        onAction={() => useStorageStatusStore.setState({ quarantinedCount: 0 })}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  strip: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.errorStrip,
  },
});

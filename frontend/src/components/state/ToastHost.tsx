import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useOverlayStore } from '../../store/overlayStore';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Row } from '../base/Layout';
import { Touchable } from '../base/Touchable';
import { useAnnouncement } from '../base/useAnnouncement';

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 8000;
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement | null {
  const toast = useOverlayStore((overlays) => overlays.toast);
  const insets = useSafeAreaInsets();
  const canUndo = Boolean(toast?.undoActions.length);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, canUndo ? UNDO_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, canUndo]);
  if (!toast) return null;

  const handleUndo = (): void => {
    hideToast();
    for (const undoDeletion of toast.undoActions) undoDeletion();
  };
  return (
    <Row
      role="status"
      style={[styles.toast, !canUndo && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText color="textInverse" style={styles.message}>
        {toast.message}
      </AppText>
      {canUndo && (
        <Touchable onPress={handleUndo}>
          <AppText variant="bodyStrong" color="textInverse">
            Undo
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.option,
    backgroundColor: colors.toast,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});

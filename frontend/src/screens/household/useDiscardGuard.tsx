import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';

interface DiscardGuard {
  discardDialog: ReactNode;
  /** Goes back without asking. */
  closeScreen: () => void;
}

/** Asks before a screen with unsaved changes is closed. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const closeScreen = (): void => setPhase('closing');
  usePreventRemove(hasChanges && phase !== 'closing', () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'closing') navigation.goBack();
  }, [phase, navigation]);

  const discardDialog = phase === 'confirming' && (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={closeScreen}
      onCancel={() => setPhase('editing')}
    />
  );
  return { discardDialog, closeScreen };
}

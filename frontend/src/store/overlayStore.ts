import { create } from 'zustand';

interface Overlays {
  toast: { message: string; undoActions: (() => void)[] } | null;
  /** The glossary term whose sheet is open. */
  termId: string | null;
}

export const useOverlayStore = create<Overlays>(() => ({ toast: null, termId: null }));

export function showToast(message: string): void {
  useOverlayStore.setState({ toast: { message, undoActions: [] } });
}

/** Deletions accumulate while the toast is visible, so that a double tap cannot make one permanent. */
export function showUndoToast(message: string, undoDeletion: () => void): void {
  const undoActions = [...(useOverlayStore.getState().toast?.undoActions ?? []), undoDeletion];
  useOverlayStore.setState({
    toast: {
      message: undoActions.length > 1 ? `Deleted ${undoActions.length} items` : message,
      undoActions,
    },
  });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function showTerm(termId: string): void {
  useOverlayStore.setState({ termId });
}

export function hideTerm(): void {
  useOverlayStore.setState({ termId: null });
}

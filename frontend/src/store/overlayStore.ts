import { create } from 'zustand';

interface Overlays {
  toast: { message: string; onUndo?: () => void } | null;
  /** The glossary term whose sheet is open. */
  termId: string | null;
}

export const useOverlayStore = create<Overlays>(() => ({ toast: null, termId: null }));

export function showToast(message: string, onUndo?: () => void): void {
  useOverlayStore.setState({ toast: { message, onUndo } });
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

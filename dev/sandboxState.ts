import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SandboxState {
  subscription: { kind: 'trial' | 'active'; endsAtMs: number } | null;
  clockOffsetMs: number;
  shouldFailPurchase: boolean;
  isStoreOffline: boolean;
  usesCannedReplies: boolean;
}

const SANDBOX_STORAGE_KEY = 'dev-sandbox';

/** The state of the stand-ins. It is persisted so that a reload does not lose a started trial. */
export const useSandboxStore = create<SandboxState>()(
  persist(
    (): SandboxState => ({
      subscription: null,
      clockOffsetMs: 0,
      shouldFailPurchase: false,
      isStoreOffline: false,
      usesCannedReplies: false,
    }),
    {
      name: SANDBOX_STORAGE_KEY,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function getSandboxTime(): Date {
  return new Date(Date.now() + useSandboxStore.getState().clockOffsetMs);
}

export function advanceClock(durationMs: number): void {
  useSandboxStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}

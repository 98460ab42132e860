import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default NetInfo probes a Google URL on iOS. This must run before any other use of NetInfo.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Without the probe isInternetReachable stays false, and isConnected is null until it is known. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}

/** Stops the Expo CLI from contacting Expo's services. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

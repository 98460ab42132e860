import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type Services } from '../api/services';
import { ErrorBoundary } from '../components/state/ErrorBoundary';
import { colors, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { Root } from './Root';

function createQueryClient(): QueryClient {
  // By default a mutation made offline is paused, and sent without the user's knowledge on reconnect.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider style={styles.window}>
          <StatusBar style="dark" />
          <View style={styles.column}>
            <ErrorBoundary>
              <Root />
            </ErrorBoundary>
          </View>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.cardOutline },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.page,
  },
});

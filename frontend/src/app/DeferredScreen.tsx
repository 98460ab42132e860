import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../api/services';
import { useHasPainted } from '../components/base/BelowFold';
import { FailureMessage } from '../components/state/ErrorBoundary';
import { Spinner } from '../components/state/Spinner';
import { recordClockReading } from '../store/entitlementStore';
import { hydrateRecords } from '../store/userData';
import type * as DeferredModule from './deferredModule';
import type { RouteProps } from './GatedScreen';

/**
 * Loads the user's records and the code of every screen but Home. A query, unlike React.lazy,
 * renders synchronously once loaded and can retry after a failure.
 */
function useDeferredModule(isEnabled: boolean): UseQueryResult<typeof DeferredModule> {
  const { getCurrentTime } = useServices();
  return useQuery({
    queryKey: ['deferred-module'],
    queryFn: async () => {
      const [deferredModule] = await Promise.all([
        import('./deferredModule'),
        hydrateRecords().then(() => recordClockReading(getCurrentTime())),
      ]);
      return deferredModule;
    },
    enabled: isEnabled,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function DeferredScreen(props: RouteProps): ReactElement {
  const { data: deferredModule, isError, refetch } = useDeferredModule(true);
  if (isError) return <FailureMessage onRetry={refetch} />;
  return deferredModule ? (
    <deferredModule.GatedScreen {...props} />
  ) : (
    <Spinner label="Loading" isCentered />
  );
}

export function DeferredFeatures(): ReactElement | null {
  const { data: deferredModule } = useDeferredModule(useHasPainted());
  return deferredModule ? <deferredModule.BackgroundFeatures /> : null;
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { FailureMessage } from '../components/state/ErrorBoundary';
import type { RouteProps } from './GatedScreen';

/** Leaves the first frames to Home. A screen opened sooner starts the import itself. */
const PREFETCH_DELAY_MS = 300;

// A query, unlike React.lazy, renders synchronously once loaded and can retry a failed import.
const deferredModuleQuery = queryOptions({
  queryKey: ['deferred-module'],
  queryFn: () => import('./deferredModule'),
  staleTime: Infinity,
  structuralSharing: false,
});

export function DeferredScreen(props: RouteProps): ReactElement | null {
  const { data: deferredModule, isError, refetch } = useQuery(deferredModuleQuery);
  if (isError) return <FailureMessage onRetry={refetch} />;
  return deferredModule ? <deferredModule.GatedScreen {...props} /> : null;
}

export function DeferredFeatures(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  const { data: deferredModule } = useQuery({ ...deferredModuleQuery, enabled: isDue });
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return deferredModule ? <deferredModule.BackgroundFeatures /> : null;
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ServicesContext, type Services } from '../api/services';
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
        <Root />{' '}
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { createContext, use } from 'react';
import type { BackendClient } from './backend';
import type { Billing } from './billing';

/** What an entry point hands to the app. */
export interface Services {
  /** Null in a build without the native StoreBilling module. */
  billing: Billing | null;
  backend: BackendClient;
  /** The company that runs the backend's model, as named in the consent notice. */
  modelProviderName?: string;
  getCurrentTime: () => Date;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

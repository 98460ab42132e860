import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Billing, Offering, PurchaseOutcome } from '../billing';
import { refreshAfterTransaction } from '../entitlement';
import { useServices, type Services } from '../services';

function requireBilling({ billing }: Services): Billing {
  if (!billing) throw new Error('This build has no StoreBilling module');
  return billing;
}

export function useOffering(): UseQueryResult<Offering> {
  const services = useServices();
  return useQuery({
    queryKey: ['offering'],
    queryFn: () => requireBilling(services).getPlans(),
    enabled: services.billing !== null,
    // A cached offering could promise a trial that has since been used.
    gcTime: 0,
  });
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (planId) => {
      const billing = requireBilling(services);
      const outcome = await billing.purchase(planId);
      if (outcome === 'purchased')
        await refreshAfterTransaction(services, await billing.getEntitlement());
      return outcome;
    },
  });
}

export function useRestore(): UseMutationResult<Entitlement, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const billing = requireBilling(services);
      await billing.restore();
      const entitlement = await billing.getEntitlement();
      await refreshAfterTransaction(services, entitlement);
      return entitlement;
    },
  });
}

import type { ReactElement } from 'react';
import { useRestore } from '../../api/queries/billingQueries';
import { grantsAccess } from '../../lib/entitlement';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';

export function RestoreButton(): ReactElement {
  const { mutate, data: entitlement, isPending, isError } = useRestore();
  return (
    <>
      <Button kind="secondary" label="Restore purchases" isBusy={isPending} onPress={mutate} />
      {isError && (
        <Banner
          isAlert
          tone="danger"
          icon="warning"
          title="We couldn’t reach the store"
          message="Nothing has changed. Check your connection and try again."
        />
      )}
      {entitlement && grantsAccess(entitlement) && (
        <Banner isAlert tone="success" icon="checkCircle" title="Your subscription is restored" />
      )}
      {entitlement && !grantsAccess(entitlement) && (
        <Banner
          isAlert
          tone="info"
          title="Nothing to restore"
          message="This store account has no current subscription."
        />
      )}
    </>
  );
}

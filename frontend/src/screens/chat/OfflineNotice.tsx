import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { PinnedNotice } from '../../components/base/Screen';
import { RedFlagBanner } from '../../components/domain/UrgentBanner';

/** Nothing can be sent, so red flags are found in the draft. */
export function OfflineNotice({ draft }: { draft: string }): ReactElement {
  return (
    <PinnedNotice>
      <RedFlagBanner text={draft} />
      <Banner
        isAlert
        icon="offline"
        title="Needs a connection"
        message="Oils, conditions, points and Pain Guide still work offline."
      />
    </PinnedNotice>
  );
}

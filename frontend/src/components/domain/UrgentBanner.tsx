import { formatRedFlagAdvice } from '@fragrant-path/knowledge/redFlags/advice';
import { findRedFlags } from '@fragrant-path/knowledge/redFlags/findRedFlags';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../base/Banner';

const MAX_ADVICE_COUNT = 2;

export function UrgentBanner({ advice }: { advice: string }): ReactElement {
  return <Banner isAlert tone="danger" icon="warning" title="Seek urgent care" message={advice} />;
}

/** Shows the urgent-care banner if `text` mentions a red flag, even a denied one. */
export function RedFlagBanner({ text }: { text: string }): ReactElement | null {
  const flags = useMemo(() => (text.trim() === '' ? [] : findRedFlags(text)), [text]);
  if (flags.length === 0) return null;
  const affirmedFlags = flags.filter(({ denied }) => !denied);
  if (affirmedFlags.length === 0) {
    return (
      <Banner
        isAlert
        icon="warning"
        title="Seek urgent care if this applies"
        message={formatRedFlagAdvice(flags[0].kind)}
      />
    );
  }
  const paragraphs = affirmedFlags
    .slice(0, MAX_ADVICE_COUNT)
    .map(({ kind }) => formatRedFlagAdvice(kind));
  return <UrgentBanner advice={paragraphs.join('\n\n')} />;
}

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { formatDateTime } from '../../lib/dates';
import { DISCLAIMER_STATEMENTS } from '../../lib/disclaimer';
import { TOOLS } from '../../lib/tools';
import { showToast } from '../../store/overlayStore';
import type { HistoryRecord } from '../../types/history';
import { Button } from '../base/Button';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? 'Copied' : 'The text could not be copied.');
}

/** Shares a result as plain text, or copies it where there is no share sheet. */
export function ShareButton({
  record,
  lines,
}: {
  record: HistoryRecord;
  lines: string[];
}): ReactElement {
  const heading = `Fragrant Path · ${TOOLS[record.tool].name} · ${formatDateTime(record.createdAt)}`;
  const message = [heading, '', ...lines, '', DISCLAIMER_STATEMENTS.join(' ')].join('\n');
  return (
    <Button
      kind="secondary"
      icon="share"
      label="Share result"
      onPress={() => Share.share({ message }).catch(() => copyText(message))}
    />
  );
}

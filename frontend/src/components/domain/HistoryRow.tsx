import type { ReactElement } from 'react';
import { formatDateTime } from '../../lib/dates';
import { TOOLS } from '../../lib/tools';
import type { HistoryRecord } from '../../types/history';
import { IconWell } from '../base/IconWell';
import { useIsCompact } from '../base/Layout';
import { ListRow, type ListRowProps } from '../base/ListRow';

function describeOutcome(record: HistoryRecord): string | undefined {
  if (record.tool === 'assessment') return undefined;
  if (record.tool === 'pain') return record.pattern.name;
  if (record.result) return record.result.pattern?.name ?? 'No confident match';
  if (record.status === 'failed') return 'Not answered';
  return record.status === 'asking' ? 'Unfinished' : undefined;
}

export function HistoryRow({
  record,
  ...rowProps
}: { record: HistoryRecord } & Pick<ListRowProps, 'onPress' | 'isCard'>): ReactElement {
  const isCompact = useIsCompact();
  const { name, icon } = TOOLS[record.tool];
  const summary = [name, describeOutcome(record)].filter(Boolean).join(' · ');
  return (
    <ListRow
      {...rowProps}
      title={record.title}
      caption={`${summary}\n${formatDateTime(record.createdAt)}`}
      leading={!isCompact && <IconWell name={icon} />}
    />
  );
}

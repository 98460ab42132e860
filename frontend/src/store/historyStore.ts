import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { historyRecordSchema, type HistoryRecord } from '../types/history';
import { createRecordStore, selectLoadedRecords } from './createRecordStore';

export const historyStore = createRecordStore(
  'history',
  (value) => historyRecordSchema.safeParse(value).data,
);

interface HistoryRecords {
  records: HistoryRecord[];
  isLoading: boolean;
}

/** Reads records on demand, so start-up time does not grow with History. Read errors reach the error boundary. */
export function useHistoryRecords(requestedIds: string[]): HistoryRecords {
  const [readError, setReadError] = useState<Error>();
  const records = historyStore.useStore(
    useShallow((state) => selectLoadedRecords({ ...state, ids: requestedIds })),
  );
  const unreadIds = historyStore.useStore(
    useShallow((state) =>
      requestedIds.filter((id) => !state.records[id] && state.ids.includes(id)),
    ),
  );
  useEffect(() => {
    historyStore.loadRecords(unreadIds).catch(setReadError);
  }, [unreadIds]);
  if (readError) throw readError;
  return { records, isLoading: unreadIds.length > 0 };
}

export function useHistoryRecord(id: string): {
  record: HistoryRecord | undefined;
  isLoading: boolean;
} {
  const { records, isLoading } = useHistoryRecords([id]);
  return { record: records[0], isLoading };
}

import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RadioChips, type Option } from '../../components/base/Chip';
import { ItemList } from '../../components/base/ItemList';
import { ScrollBody, TabScreen } from '../../components/base/Screen';
import { EmptyHistory } from '../../components/state/EmptyHistory';
import { Spinner } from '../../components/state/Spinner';
import { StatusMessage } from '../../components/state/StatusMessage';
import { getToolFromId } from '../../lib/ids';
import { historyStore, useHistoryRecords } from '../../store/historyStore';
import type { Tool } from '../../types/history';
import { SwipeableHistoryRow } from './SwipeableHistoryRow';

const PAGE_SIZE = 20;

const TOOL_OPTIONS: Option<Tool | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'chat', label: 'Chat' },
  { value: 'pattern', label: 'Pattern' },
  { value: 'pain', label: 'Pain' },
  { value: 'assessment', label: 'Body type' },
];

function HistoryList({ ids }: { ids: string[] }): ReactElement {
  const [tool, setTool] = useState<Tool>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const filteredIds = tool ? ids.filter((id) => getToolFromId(id) === tool) : ids;
  const { records, isLoading } = useHistoryRecords(filteredIds.slice(0, visibleCount));
  return (
    <GestureHandlerRootView>
      <ItemList
        header={<RadioChips label="Tool" options={TOOL_OPTIONS} value={tool} onChange={setTool} />}
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SwipeableHistoryRow record={item} />}
        // A swipeable row is slow to mount, so the first frame has few.
        initialNumToRender={3}
        updateCellsBatchingPeriod={0}
        onEndReached={() => setVisibleCount(records.length + PAGE_SIZE)}
        ListEmptyComponent={
          isLoading ? (
            <Spinner label="Loading History" />
          ) : (
            <StatusMessage
              icon="clock"
              title="Nothing from this tool yet"
              message="Choose All to see your other results."
            />
          )
        }
      />
    </GestureHandlerRootView>
  );
}

export function HistoryScreen(): ReactElement {
  const ids = historyStore.useStore((state) => state.ids);
  return (
    <TabScreen
      title="History"
      caption="Saved chats and results. Swipe left to delete."
      background="surface"
    >
      {ids.length > 0 ? (
        <HistoryList ids={ids} />
      ) : (
        <ScrollBody>
          <EmptyHistory />
        </ScrollBody>
      )}
    </TabScreen>
  );
}

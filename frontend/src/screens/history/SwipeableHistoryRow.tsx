import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Layout';
import { HistoryRow } from '../../components/domain/HistoryRow';
import { useAppNavigation } from '../../lib/navigation';
import { TOOLS } from '../../lib/tools';
import { setTextDraft } from '../../store/draftStore';
import { historyStore } from '../../store/historyStore';
import { showUndoToast } from '../../store/overlayStore';
import { colors } from '../../theme/tokens';
import type { HistoryRecord } from '../../types/history';

const DELETE_ACTION_WIDTH = 140;
const PRESS_SUPPRESSION_MS = 50;

function deleteWithUndo(record: HistoryRecord): void {
  historyStore.deleteRecord(record.id);
  setTextDraft(record.id, '');
  showUndoToast('Deleted', () => historyStore.saveRecord(record));
}

function renderDeleteAction(): ReactElement {
  return (
    <View style={styles.deleteAction}>
      <Icon name="trash" size={22} color="danger" />
    </View>
  );
}

export function SwipeableHistoryRow({ record }: { record: HistoryRecord }): ReactElement {
  const { openScreen } = useAppNavigation();
  // A swipe with a mouse also fires the row's onPress.
  const isSwipingRef = useRef(false);
  const openRecord = (): void => {
    if (!isSwipingRef.current) openScreen(TOOLS[record.tool].recordScreen, { id: record.id });
  };
  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        setTimeout(() => {
          isSwipingRef.current = false;
        }, PRESS_SUPPRESSION_MS);
      }}
      onSwipeableWillOpen={() => deleteWithUndo(record)}
    >
      <Row gap="xs" style={styles.row}>
        <Column isFlexible>
          <HistoryRow record={record} onPress={openRecord} />
        </Column>
        <IconButton
          icon="trash"
          color="textSecondary"
          label={`Delete ${record.title}`}
          onPress={() => deleteWithUndo(record)}
        />
      </Row>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerTint,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type FlatListProps } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Column } from './Layout';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A virtualised list on white. `header` scrolls with it, which leaves room for rows at large text sizes. */
export function ItemList<Item>({
  header,
  ...listProps
}: FlatListProps<Item> & { header?: ReactNode }): ReactElement {
  return (
    <FlatList
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      }
      ItemSeparatorComponent={Divider}
      initialNumToRender={10}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
});

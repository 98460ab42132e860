import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/tokens';
import { Heading } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle have role="slider" without a value, so both are replaced.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Render it only while it is open. The Modal traps focus and handles Android's back button and Escape. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        {/* It takes the initial focus. Focusing the sheet while it slides in would scroll it out of place. */}
        <Touchable aria-label="Dismiss" style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            topInset={insets.top + spacing.xxl}
            onClose={onClose}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView>
              <Column
                gap="lg"
                style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
              >
                <Row style={styles.header}>
                  <Heading level={2} variant="cardTitle">
                    {title}
                  </Heading>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </Row>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.chipOutline },
  content: { paddingHorizontal: spacing.xl },
  header: { justifyContent: 'space-between', marginRight: -spacing.sm },
});

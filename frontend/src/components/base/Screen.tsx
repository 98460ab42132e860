import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/tokens';
import { AppText, Heading } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';

interface ScreenProps {
  title: string;
  background?: 'page' | 'surface';
  children: ReactNode;
}

interface StackScreenProps extends ScreenProps {
  headerAction?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every pushed screen. */
export function StackScreen({
  title,
  background = 'page',
  headerAction,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The second tap of a double tap arrives after this screen has lost focus.
  const goBack = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Without a footer, iOS scroll views set automaticallyAdjustKeyboardInsets, which also reveals the caret.
      enabled={Boolean(footer) || Platform.OS !== 'ios'}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      <Row gap="xs" style={[styles.stackHeader, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon="back" label="Back" onPress={goBack} />
        <Column isFlexible>
          <Heading level={1} variant="cardTitle">
            {title}
          </Heading>
        </Column>
        {headerAction}
      </Row>
      <View style={styles.screen}>{children}</View>
      <View
        style={{
          paddingBottom: insets.bottom,
          backgroundColor: colors[footer ? 'surface' : background],
        }}
      >
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

interface TabScreenProps extends ScreenProps {
  caption: string;
}

/** The frame of a tab. The tab bar handles the bottom inset. */
export function TabScreen({
  title,
  caption,
  background = 'page',
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <View style={[styles.tabHeader, { paddingTop: insets.top + spacing.lg }]}>
        <Heading level={1}>{title}</Heading>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Scrolling content. It is focusable so that a keyboard can scroll a page that has no controls. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

/** A notice beside ScrollBody that stays in view, and scrolls by itself at large text sizes. */
export function PinnedNotice({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollBody style={styles.notice} contentContainerStyle={styles.noticeContent}>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  noticeContent: { paddingTop: spacing.md, paddingBottom: spacing.md },
  screen: { flex: 1 },
  stackHeader: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tabHeader: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  body: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xxxl },
});

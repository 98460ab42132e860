import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../../theme/tokens';

interface SectionScroller {
  scrollRef: RefObject<ScrollView | null>;
  /** For a direct child of the ScrollView that remounts when `sectionKey` changes. */
  onSectionLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls a section to the top once for each new `sectionKey`. */
export function useScrollToSection(sectionKey: string | undefined): SectionScroller {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef<string>(undefined);
  const onSectionLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (sectionKey === scrolledKeyRef.current) return;
    scrolledKeyRef.current = sectionKey;
    // The native content size is updated after this event, and scrollTo clamps to it.
    requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.lg }),
    );
  };
  return { scrollRef, onSectionLayout };
}

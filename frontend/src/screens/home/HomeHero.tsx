import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Touchable } from '../../components/base/Touchable';
import { HomeHeroArt } from '../../components/chart/artwork/HomeHeroArt';
import { useAppNavigation } from '../../lib/navigation';
import { useActivePerson } from '../../store/personStore';
import { colors, radii, spacing } from '../../theme/tokens';

const MIN_HEIGHT = 300;

export function HomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const { openScreen } = useAppNavigation();
  const person = useActivePerson();
  return (
    <View
      style={[
        styles.hero,
        { minHeight: MIN_HEIGHT + insets.top, paddingTop: insets.top + spacing.xxxl },
      ]}
    >
      <HomeHeroArt />
      <Heading level={1} variant="display">
        Fragrant Path
      </Heading>
      <AppText style={styles.tagline}>Aromatherapy through Chinese medicine</AppText>
      <Touchable onPress={() => openScreen('Household')}>
        <Row gap="xs" style={styles.pill}>
          <Icon name="person" size={14} color="text" />
          <AppText variant="captionStrong">
            {person ? `For ${person.name}` : 'Who is this for?'}
          </AppText>
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: 96,
  },
  tagline: { maxWidth: '64%' },
  pill: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTranslucent,
  },
});

import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Section } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Column, Grid } from '../../components/base/Layout';
import { Touchable } from '../../components/base/Touchable';
import { useAppNavigation } from '../../lib/navigation';
import { TOOLS } from '../../lib/tools';
import { useIsEntitled } from '../../store/entitlementStore';
import { useStorageStatusStore } from '../../store/storage';
import { colors, radii, spacing } from '../../theme/tokens';
import { HomeHero } from './HomeHero';
import { HomeTile, type HomeTileProps } from './HomeTile';
import { RecentResults } from './RecentResults';

const SCROLL_THROTTLE_MS = 50;

const LIBRARY_TILES: HomeTileProps[] = [
  {
    title: 'Conditions',
    caption: 'Start from a complaint',
    icon: 'yinYang',
    screenName: 'BodySystems',
  },
  { title: 'Oils', caption: 'Singles and blends', icon: 'drop', screenName: 'Oils' },
  { title: 'Acupoints', caption: 'Find the exact spot', icon: 'target', screenName: 'Acupoints' },
  { title: 'Wellness', caption: 'Massage, food, habits', icon: 'leaf', screenName: 'Wellness' },
];

export function HomeScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isEntitled = useIsEntitled();
  const areRecordsLoaded = useStorageStatusStore((status) => status.areRecordsLoaded);
  return (
    <>
      <ScrollView
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.lg)}
      >
        <HomeHero />
        <Column gap="xl" style={styles.content}>
          <Touchable onPress={() => openScreen('Safety')} style={styles.safetyLink}>
            <Icon name="shield" color="warning" />
            <Column isFlexible>
              <AppText variant="captionStrong" color="warning">
                Safety and first aid
              </AppText>
              <AppText variant="caption">Always dilute oils. Never swallow them.</AppText>
            </Column>
            <Icon name="chevronRight" size={18} color="warning" />
          </Touchable>
          <Section title="Library">
            <Grid>
              {LIBRARY_TILES.map((tile) => (
                <HomeTile key={tile.title} {...tile} />
              ))}
            </Grid>
          </Section>
          <Section title="Guidance">
            <BelowFold>
              <Grid>
                {Object.values(TOOLS).map(({ name, caption, icon, startScreen }) => (
                  <HomeTile
                    key={name}
                    title={name}
                    caption={caption}
                    icon={icon}
                    screenName={startScreen}
                    isLocked={areRecordsLoaded && !isEntitled}
                  />
                ))}
              </Grid>
            </BelowFold>
          </Section>
          {areRecordsLoaded && <RecentResults />}
        </Column>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxxl },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.page,
  },
  safetyLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
});

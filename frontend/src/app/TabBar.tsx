import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Icon } from '../components/base/Icon';
import type { IconName } from '../components/base/iconPaths';
import { Touchable } from '../components/base/Touchable';
import { useSettingsStore } from '../store/settingsStore';
import { colors, spacing } from '../theme/tokens';
import type { TabParams } from '../types/routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Search: 'search',
  Favourites: 'heart',
  History: 'clock',
  Settings: 'settings',
};

/** Five labels fit a 320-point screen up to this scale. */
const MAX_LABEL_SCALE = 1.5;

/** The library's tab bar has a fixed height and truncates labels, so it cannot follow the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const textScale = useSettingsStore((settings) => settings.textScale);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon name={TAB_ICONS[name as keyof TabParams]} size={24} color={color} />
            </View>
            <AppText
              variant="tab"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE / textScale}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconFrame: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIconFrame: { backgroundColor: colors.softFill },
});

import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { MessageKey } from '@/lib/i18n';
import { createStyles, Icon, LAYOUT, Text, TOUCH_TARGET, Touchable } from '../ui';
import { renderScreenBoundary } from './ScreenBoundary';

const TABS: { routeName: string; label: MessageKey; icon: LucideIcon }[] = [
  { routeName: 'index', label: 'tabs.library', icon: Search },
  { routeName: 'projects', label: 'tabs.projects', icon: ClipboardList },
  { routeName: 'tools', label: 'tabs.tools', icon: DraftingCompass },
  { routeName: 'suppliers', label: 'tabs.suppliers', icon: Truck },
  { routeName: 'settings', label: 'tabs.settings', icon: Settings },
];

/** Tabs take the width of their labels, so that five fit 320 points in every language. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accentText' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected ? styles.selected : null]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
                {translate(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  tabs: { width: '100%', maxWidth: LAYOUT.contentWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  label: { fontSize: 12 },
}));

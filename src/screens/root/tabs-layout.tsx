import { Tabs } from 'expo-router/js-tabs';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { SPACING, TEXT_STYLES, useTheme } from '../../ui/theme';

const TAB_ICON_AREA_HEIGHT = 44;

const TABS = [
  { name: 'index', title: 'Dashboard', glyph: WashingMachine },
  { name: 'history', title: 'History', glyph: History },
  { name: 'settings', title: 'Settings', glyph: Settings },
];

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // A hidden tab then runs no query after a write.
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.tag,
        tabBarStyle: {
          // The tab bar does not measure its labels.
          height: TAB_ICON_AREA_HEIGHT + TEXT_STYLES.tag.lineHeight * fontScale + bottom,
          paddingTop: SPACING.xs,
          backgroundColor: colors.surface,
        },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} color={focused ? 'accent' : 'textSecondary'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

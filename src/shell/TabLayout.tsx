import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/shared/i18n/i18n';
import { fontFamily } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', titleKey: 'home', icon: 'home' },
  { route: 'pacts', titleKey: 'pacts', icon: 'people' },
  { route: 'calendar', titleKey: 'calendar', icon: 'calendar' },
  { route: 'me', titleKey: 'me', icon: 'person-circle' },
] as const;

export function TabLayout(): ReactNode {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: tones.brand.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: fontFamily.semibold, fontWeight: 'normal', fontSize: 11 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`shell.tabs.${titleKey}`),
            tabBarAccessibilityLabel: t(`shell.tabs.${titleKey}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

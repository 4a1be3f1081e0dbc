import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/shared/i18n/i18n';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', titleKey: 'home', icon: 'home-outline', focusedIcon: 'home' },
  { route: 'pacts', titleKey: 'pacts', icon: 'people-outline', focusedIcon: 'people' },
  { route: 'calendar', titleKey: 'calendar', icon: 'calendar-outline', focusedIcon: 'calendar' },
  { route: 'me', titleKey: 'me', icon: 'person-circle-outline', focusedIcon: 'person-circle' },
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
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ color, children }) => (
          <Text
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.label, { color }]}
          >
            {children}
          </Text>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ route, titleKey, icon, focusedIcon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`shell.tabs.${titleKey}`),
            tabBarAccessibilityLabel: t(`shell.tabs.${titleKey}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 13 },
});

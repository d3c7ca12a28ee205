import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ComponentType, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badgeCount?: number;
  /** Draws the badge in place of the plain count. */
  Badge?: ComponentType<{ count: number; className: string }>;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const activeRouteName = state.routes[state.index]?.name;

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View className="bg-backgroundEnd">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl border-t border-border bg-surfaceRaised px-2 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {tabs.map(({ routeName, label, icon, activeIcon, badgeCount = 0, Badge = CountBadge }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'textMuted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
              aria-selected={isActive}
              onPress={() => openTab(routeName)}
              className={`flex-1 items-center rounded-control py-1.5 active:opacity-70 ${isActive ? 'bg-accentSurface' : 'bg-transparent'}`}
            >
              {/* In a column, Yoga would limit the badge to the icon's width. */}
              <View className="flex-row">
                <Icon name={isActive ? activeIcon : icon} color={color} />
                <Badge count={badgeCount} className="absolute -top-1.5 start-3.5" />
              </View>
              <AppText
                variant="small"
                weight={isActive ? 'semibold' : 'regular'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

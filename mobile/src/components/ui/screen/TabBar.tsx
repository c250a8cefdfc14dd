import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The Ionicons that have an outline variant. */
type TabIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

const iconSize = 24;

export function createTabIcon(name: TabIconName): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused, size }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={size}
        color={focused ? 'accent' : 'muted'}
      />
    );
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      accessibilityRole="tablist"
      className="flex-row border-t border-divider bg-background px-2"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;

        const handlePress = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
        };

        return (
          <Touchable
            key={route.key}
            haptic
            accessibilityRole="tab"
            accessibilityLabel={title}
            aria-selected={isFocused}
            onPress={handlePress}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            {tabBarIcon?.({ focused: isFocused, size: iconSize, color: '' })}
            <Text
              variant="micro"
              color={isFocused ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

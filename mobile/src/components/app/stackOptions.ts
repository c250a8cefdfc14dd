import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/**
 * A route under a `(modal)` group slides up, but stays a card of its stack: on iOS a native modal
 * would cover the dialogs, sheets and toasts, which render at the root.
 */
export const getStackOptions: ComponentProps<typeof Stack>['screenOptions'] = ({ route }) => {
  const routeName = getFocusedRouteNameFromRoute(route) ?? route.name;
  return routeName.includes('(modal)')
    ? { headerShown: false, animation: 'slide_from_bottom', gestureEnabled: false }
    : { headerShown: false };
};

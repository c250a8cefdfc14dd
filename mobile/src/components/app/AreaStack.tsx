import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getStackOptions } from './stackOptions';

/** The stack of one role's routes. RootNavigator decides who may enter it. */
export function AreaStack(): ReactElement {
  return <Stack screenOptions={getStackOptions} />;
}

import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routes = require.context('./app');

export function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

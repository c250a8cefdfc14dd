import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/types';

// UiProvider hides the splash screen once the theme, the session and the fonts have loaded.
void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx?$/);

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

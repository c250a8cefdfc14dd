import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/types';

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

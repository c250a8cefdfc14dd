import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { readBuildSettings } from '@/services/native/buildSettings';
import { deviceServices } from '@/services/native/deviceServices';
import { createGoogleSignIn } from '@/services/native/googleSignIn';
import { createExpoPushGateway } from '@/services/native/pushGateway';
import type { Services } from '@/services/types';

const { apiBaseUrl, googleClientId } = readBuildSettings();

const services: Services = {
  ...deviceServices,
  apiBaseUrl,
  googleSignIn: createGoogleSignIn(googleClientId),
  pushGateway: createExpoPushGateway(),
};

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);

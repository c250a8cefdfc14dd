import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/native/deviceServices';
import type { Services } from '@/services/types';

import { getApiBaseUrl } from './services/apiBaseUrl';
import { browserServices } from './services/browserServices';
import { FakePushGateway } from './services/FakePushGateway';
import { TestLoginPicker } from './testLogins/TestLoginPicker';
import { TestLoginPrompt } from './testLogins/TestLoginPrompt';

const apiBaseUrl = getApiBaseUrl();
const testLoginPrompt = new TestLoginPrompt();
const pushGateway = new FakePushGateway(globalThis.classtallyOverrides?.pushPermission);
globalThis.classtallyPushGateway = pushGateway;

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiBaseUrl,
  googleSignIn: testLoginPrompt,
  pushGateway,
};

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <TestLoginPicker prompt={testLoginPrompt} apiBaseUrl={apiBaseUrl} />
    </>
  );
}

registerRootComponent(DevApp);

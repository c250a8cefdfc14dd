import type { Services } from '../types';
import { netInfoConnectivity } from './connectivity';
import { documentFilePicker } from './filePicker';
import { systemPrinting, systemSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';

/** The services that need no setting and no account with an outside provider. */
export const deviceServices: Omit<Services, 'apiBaseUrl' | 'googleSignIn' | 'pushGateway'> = {
  fetch: (request, init) => fetch(request, init),
  openWebSocket: (url) => new WebSocket(url),
  connectivity: netInfoConnectivity,
  tokenStorage: secureTokenStorage,
  filePicker: documentFilePicker,
  sharing: systemSharing,
  printing: systemPrinting,
};

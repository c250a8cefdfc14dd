import type { PushPermission } from '@/services/types';

import type { FakePushGateway } from './services/FakePushGateway';

declare global {
  /** Set by Playwright before the page loads. */
  var classtallyOverrides: { apiBaseUrl: string; pushPermission?: PushPermission } | undefined;
  /** For Playwright and the debugger's console, to deliver and tap notifications. */
  var classtallyPushGateway: FakePushGateway;
}

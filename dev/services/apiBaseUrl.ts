import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8080;

/** By default the dev server runs on the host that serves the bundle. */
export function getApiBaseUrl(): string {
  return (
    globalThis.classtallyOverrides?.apiBaseUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${getBundlerHostname()}:${DEV_SERVER_PORT}`
  );
}

function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface BuildSettings {
  apiBaseUrl: string;
  googleClientId: string;
}

/** Reads the values that app.config.ts took from the build's environment. */
export function readBuildSettings(): BuildSettings {
  return {
    apiBaseUrl: requireSetting('apiBaseUrl'),
    googleClientId: requireSetting(
      Platform.OS === 'ios' ? 'googleIosClientId' : 'googleAndroidClientId',
    ),
  };
}

function requireSetting(name: string): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`extra.${name} is not set; see app.config.ts for its environment variable`);
  }
  return value;
}

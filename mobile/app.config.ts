import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.CLASSTALLY_APPLICATION_ID ?? 'app.classtally.mobile';
const accentColor = '#5D3EDA';

const config: ExpoConfig = {
  name: 'Classtally',
  slug: 'classtally',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google redirects to `<applicationId>:/oauthredirect`; access code links use `classtally://`.
  scheme: ['classtally', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // A backup would copy cached course data off the phone.
    allowBackup: false,
    googleServicesFile: process.env.CLASSTALLY_GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Expo's template declares these; the system file picker and share sheet need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The app is in English, which Android would mirror on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: accentColor, defaultChannel: 'lessons' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F6F5FC',
        dark: { backgroundColor: '#181727' },
      },
    ],
  ],
  extra: {
    apiBaseUrl: process.env.CLASSTALLY_API_URL,
    googleIosClientId: process.env.CLASSTALLY_GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.CLASSTALLY_GOOGLE_ANDROID_CLIENT_ID,
  },
};

export default config;

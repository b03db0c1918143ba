import { APP_SCHEME } from './functions/domain/invites.js';
import { APP_SETTING_NAMES } from './src/config/appSettings.js';
import { colors } from './src/theme/index.js';

const { APP_IDENTIFIER, LINK_ORIGIN } = process.env;
const appIdentifier = APP_IDENTIFIER || 'app.porchlight';
const linkHosts = LINK_ORIGIN ? [new URL(LINK_ORIGIN).host] : [];

const cameraPermission =
  'Porchlight uses the camera for live viewings and to photograph your property.';
const microphonePermission =
  'Porchlight uses the microphone so that you can talk during a viewing.';
const photosPermission =
  'Porchlight uses the photos that you choose for your listings and profile.';
const savePhotosPermission =
  'Porchlight saves the viewing screenshots that you choose to your photos.';

const ios = {
  bundleIdentifier: appIdentifier,
  associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  infoPlist: {
    UIBackgroundModes: ['audio'],
    NSLocalNetworkUsageDescription:
      'Porchlight connects a viewing directly when you and the other person share a network.',
  },
};

const android = {
  package: appIdentifier,
  // A backup would copy the sign-in and cached reports off the phone.
  allowBackup: false,
  adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.navy },
  permissions: ['BLUETOOTH_CONNECT', 'SCHEDULE_EXACT_ALARM'],
  // Libraries ask for these. The system pickers need no read permission, and nothing overlays.
  blockedPermissions: [
    'SYSTEM_ALERT_WINDOW',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
  ].map((name) => `android.permission.${name}`),
  intentFilters: linkHosts.map((host) => ({
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
  })),
};

export default {
  name: 'Porchlight',
  slug: 'porchlight',
  version: '1.0.0',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios,
  android,
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.navy },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.primary }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@react-native-community/datetimepicker',
    'expo-localization',
  ],
  extra: {
    settings: Object.fromEntries(APP_SETTING_NAMES.map((name) => [name, process.env[name] ?? ''])),
  },
};

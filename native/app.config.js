const { existsSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const { palettes } = require('./src/lib/theme/palette');

const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_KEY;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const APP_ID = process.env.APP_ID ?? 'org.example.electionplatform';
const { brand } = palettes.light;

// Firebase's plugins fail the build when a service file is missing.
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const isPresent = (file) => existsSync(path.join(__dirname, file));
const firebase = Object.values(FIREBASE_FILES).every(isPresent);
const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

module.exports = {
  name: 'Election Platform',
  slug: 'election-platform',
  scheme: 'electionplatform',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets an emergency through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    ...(firebase && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand },
    // Caches and unsent items are private, so they stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    // Android's pushes need this file, with or without crash reports.
    ...(isPresent(FIREBASE_FILES.android) && { googleServicesFile: FIREBASE_FILES.android }),
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: brand },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: brand }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to attach to a complaint, report or profile.',
        cameraPermission: 'Take photos to attach to a complaint, report or profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find polling stations near you, or add a place to what you send.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...(GOOGLE_MAPS_KEY ? [['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }]] : []),
    ...(firebase ? firebasePlugins : []),
  ],
  extra: {
    apiUrl: process.env.API_URL,
    firebase,
    androidMaps: Boolean(GOOGLE_MAPS_KEY),
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
  },
};

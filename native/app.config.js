const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');
const APP_LINKS = require('@election-platform/contract/app-links');
const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');
const { palettes } = require('./src/lib/theme/palette');

const API_URL = process.env.API_URL;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_KEY;
const APP_ID = process.env.APP_ID || 'org.example.electionplatform';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const { brand } = palettes.light;

if (API_URL && !/^https?:\/\/[^/\s]+\/api\/?$/.test(API_URL))
  throw new Error(`API_URL must look like https://vote.example.org/api, not ${API_URL}`);
if (!/^[1-9]\d*$/.test(BUILD_NUMBER))
  throw new Error(`BUILD_NUMBER must be a whole number, not ${BUILD_NUMBER}`);

// Phones verify a site's links only over HTTPS, on its usual port.
const linkHost = /^https:\/\/([^/:]+)\//.exec(API_URL)?.[1];
const linkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINKS.map((link) => ({
    scheme: 'https',
    host: linkHost,
    pathPattern: link.replace(':id', '.'.repeat(36)),
  })),
};

// Firebase's plugins fail the build when a service file is missing.
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const isPresent = (file) => existsSync(path.join(__dirname, file));
const firebase = Object.values(FIREBASE_FILES).every(isPresent);
const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

// Android's default of 6 MB could fill with saved maps and leave no room for an unsent report.
const withRoomForStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '100' }] };
  });

const LOCALES = path.join(__dirname, '../contract/locales');
const languages = readdirSync(LOCALES);
const promptsIn = (language) => require(path.join(LOCALES, language, 'common.json')).permissions;
const prompts = promptsIn('en');
const forInfoPlist = ({ photos, camera, location, motion }) => ({
  NSPhotoLibraryUsageDescription: photos,
  NSCameraUsageDescription: camera,
  NSLocationWhenInUseUsageDescription: location,
  NSMotionUsageDescription: motion,
});

module.exports = {
  name: 'Election Platform',
  slug: 'election-platform',
  scheme: 'electionplatform',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(languages.map((each) => [each, { ios: forInfoPlist(promptsIn(each)) }])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    // Lets an emergency through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    ...(firebase && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    ...(linkHost && { intentFilters: [linkFilter] }),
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
        photosPermission: prompts.photos,
        cameraPermission: prompts.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and the App Store refuses such an app without these words (ITMS-90683).
        motionUsagePermission: prompts.motion,
      },
    ],
    // With `supportsRTL` set either way, iOS would overwrite the app's own choice of direction at each start.
    ['expo-localization', { supportedLocales: languages }],
    // An app built with the iOS 27 SDK does not start without scenes.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebase && { useFrameworks: 'dynamic' }) } },
    ],
    withRoomForStorage,
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ...(GOOGLE_MAPS_KEY ? [['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }]] : []),
    ...(firebase ? firebasePlugins : []),
  ],
  extra: {
    apiUrl: API_URL,
    firebase,
    androidPush: isPresent(FIREBASE_FILES.android),
    androidMaps: Boolean(GOOGLE_MAPS_KEY),
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
  },
};

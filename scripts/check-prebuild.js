// Generates the Android and iOS projects in a temporary folder, with and without Firebase and a maps key, and
// checks what they ask of a person. It compiles nothing, so it needs neither platform's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const INPUTS = [
  'app.config.js',
  'react-native.config.js',
  'package.json',
  'assets',
  'src/lib/theme/palette.js',
];
const APP_ID = 'org.example.electionplatform';
const MAPS_KEY = 'a-fictional-maps-key';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // Key-date reminders are set again after a restart.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // On Android 9 and older the picker opens no camera without it. Later versions never ask.
  'WRITE_EXTERNAL_STORAGE',
];
// The development client asks for the local network, and removes that from release builds. Motion is declared, never asked.
const IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const distinct = (names) => [...new Set(names)].sort();

function permissionsIn(manifest, { removed = false } = {}) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
}

/** The Android source folder of each library that is linked into the app. */
function linkedLibraries(run) {
  const linker = (command) =>
    JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));
  const modules = linker('resolve').modules.flatMap(({ projects }) => projects ?? []);
  const others = Object.values(linker('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...modules, ...others].filter(Boolean).map(({ sourceDir }) => sourceDir);
}

function checkAndroid(app, run, { firebase, maps }) {
  const manifest = read(app, 'android/app/src/main/AndroidManifest.xml');
  const libraries = linkedLibraries(run);
  // Gradle merges each library's manifest into the app's.
  const theirs = libraries
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const removed = permissionsIn(manifest, { removed: true });
  const asked = [manifest, ...theirs.map((file) => read(file))].flatMap((text) => permissionsIn(text));

  assert.deepEqual(distinct(asked.filter((name) => !removed.includes(name))), ANDROID_PERMISSIONS);
  assert.match(
    manifest,
    /android:autoVerify="true"[^]*android:host="vote\.example\.org" android:pathPattern="\/join"/,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(read(app, 'android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.doesNotMatch(read(app, 'android/app/src/main/res/values/strings.xml'), /supportsRTL/);
  assert.match(read(app, 'android/app/build.gradle'), /versionCode 7\b/);
  assert.equal(manifest.includes(MAPS_KEY), maps);
  assert.equal(
    libraries.some((folder) => folder.includes('crashlytics')),
    firebase,
  );
  assert.equal(read(app, 'android/app/build.gradle').includes('crashlytics'), firebase);
}

function checkIos(app, { firebase }) {
  const project = readdirSync(path.join(app, 'ios')).find((name) => name.endsWith('.xcodeproj'));
  const sources = path.join(app, 'ios', path.parse(project).name);
  const asked = [...read(sources, 'Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)];

  assert.deepEqual(distinct(asked.map(([, name]) => name)), IOS_PERMISSIONS);
  for (const language of readdirSync(path.join(root, 'contract/locales')))
    assert.match(read(sources, `Supporting/${language}.lproj/InfoPlist.strings`), /NSCameraUsageDescription/);
  assert.match(read(sources, `${path.basename(sources)}.entitlements`), /applinks:vote\.example\.org/);
  assert.match(read(sources, 'Info.plist'), /UIApplicationSceneManifest/);
  assert.equal(read(sources, 'AppDelegate.swift').includes('FirebaseApp.configure()'), firebase);
}

function check(options) {
  const folder = mkdtempSync(path.join(tmpdir(), 'election-prebuild-'));
  const app = path.join(folder, 'native');
  const settings = {
    API_URL: 'https://vote.example.org/api',
    APP_ID,
    BUILD_NUMBER: '7',
    GOOGLE_MAPS_KEY: options.maps ? MAPS_KEY : '',
  };
  const env = { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const run = (script, ...args) =>
    execFileSync(process.execPath, [path.join(root, 'node_modules', script), ...args], {
      cwd: app,
      env,
      stdio: 'pipe',
      encoding: 'utf8',
    });
  try {
    for (const input of INPUTS)
      cpSync(path.join(root, 'native', input), path.join(app, input), { recursive: true });
    symlinkSync(path.join(root, 'node_modules'), path.join(app, 'node_modules'), 'junction');
    symlinkSync(path.join(root, 'contract'), path.join(folder, 'contract'), 'junction');
    if (options.firebase)
      Object.entries(FIREBASE_FILES).forEach(([name, text]) => writeFileSync(path.join(app, name), text));
    run('expo/bin/cli', 'prebuild', '--no-install');
    checkAndroid(app, run, options);
    checkIos(app, options);
    console.log('Prebuild passed:', options);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

for (const firebase of [false, true]) for (const maps of [false, true]) check({ firebase, maps });

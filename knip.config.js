export default {
  rules: { cycles: 'error' },
  ignoreBinaries: ['openssl', 'systemd-analyze', 'ogr2ogr'],
  workspaces: {
    '.': {
      // The server and its tests find these by name, and workers load the rest by address.
      entry: [
        'backend/tests/*.test.js',
        'backend/src/{routes,pages,commands,db/migrations,demo/parts}/*.js',
        'backend/src/services/*/{jobs,personal-data,media-access,notice-titles}.js',
        'backend/src/platform/tables/{worker-process,records}.js',
        'backend/src/{platform/photo-decoding,services/elections/topology-drawing}.js',
        'backend/src/services/imports/plan/{plan,suggestions}.js',
      ],
    },
    contract: { includeEntryExports: true },
    native: {
      entry: [
        'src/**/*.web.js',
        'public/sw.js',
        'tests/support/{setup,styles,compile-styles,transformer}.js',
      ],
      // The first three come with Expo and NativeWind. The last is named in app.config.js only when Firebase's files exist.
      ignoreDependencies: [
        'babel-jest',
        'babel-preset-expo',
        'react-native-css-interop',
        'expo-build-properties',
      ],
    },
  },
};

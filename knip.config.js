export default {
  rules: { cycles: 'error' },
  ignoreBinaries: ['openssl', 'systemd-analyze', 'ogr2ogr'],
  workspaces: {
    '.': {
      // The server and its tests find these by name, and workers load the rest by address.
      entry: [
        'backend/tests/*.test.js',
        'backend/tests/support/access/expect-*.js',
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
      // These come with Expo and NativeWind.
      ignoreDependencies: ['babel-jest', 'babel-preset-expo', 'react-native-css-interop'],
    },
  },
};

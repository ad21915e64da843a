module.exports = {
  name: 'Election Platform',
  slug: 'election-platform',
  scheme: 'electionplatform',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  extra: { apiUrl: process.env.API_URL },
};

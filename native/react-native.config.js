const { extra } = require('./app.config');

// Autolinking would otherwise build Firebase into an app that has no service files.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: extra.firebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};

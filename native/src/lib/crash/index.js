import Constants from 'expo-constants';
import { scrubbed } from './scrub';

let record = () => {};

/** Starts Crashlytics in a build that has Firebase. Nothing here can fail or delay the app. */
export function startCrashReports() {
  if (!Constants.expoConfig?.extra?.firebase || Constants.executionEnvironment === 'storeClient') return;
  try {
    const showError = global.ErrorUtils.getGlobalHandler();
    // Loading the package throws in a build without its native half.
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, scrubbed(error));
    // The package has just installed a handler of its own, which would send messages as they are.
    const sendError = global.ErrorUtils.getGlobalHandler();
    global.ErrorUtils.setGlobalHandler((error, isFatal) =>
      __DEV__ ? showError(error, isFatal) : sendError(scrubbed(error), isFatal),
    );
  } catch {
    record = () => {};
  }
}

export function reportCrash(error) {
  try {
    record(error);
  } catch {
    // A report that cannot be sent is not worth a second failure.
  }
}

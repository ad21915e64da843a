import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from '@/lib/crash';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

test('a build without Firebase never starts Crashlytics', () => {
  startCrashReports();
  reportCrash(new Error('Broken'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report names nobody, and one that cannot be sent breaks nothing', () => {
  Constants.expoConfig.extra.firebase = true;
  recordError.mockImplementation(() => {
    throw new Error('No Firebase App');
  });
  startCrashReports();
  reportCrash(new Error('Failed for ada@example.org on +44 7400 123456 with "my street" at /voters?q=Ada'));

  const [, sent] = recordError.mock.calls[0];
  expect(sent.message).toBe('Failed for … on … with … at /voters…');
  expect(sent.stack).not.toMatch(/ada@|7400/);
});

test('a fatal error in a store build reaches the handler that Crashlytics installs without its personal words', () => {
  const theirs = jest.fn();
  const ours = global.ErrorUtils.getGlobalHandler();
  getCrashlytics.mockImplementation(() => global.ErrorUtils.setGlobalHandler(theirs));
  startCrashReports();
  global.__DEV__ = false;
  global.ErrorUtils.getGlobalHandler()(new Error('No account for ada@example.org'), true);
  global.__DEV__ = true;
  global.ErrorUtils.setGlobalHandler(ours);

  expect(theirs.mock.calls).toEqual([[new Error('No account for …'), true]]);
});

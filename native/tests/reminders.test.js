import { calls } from '@election-platform/contract/calls';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { followKeyDates } from '@/features/guides/follow-key-dates';
import { fixtureFor } from './support/fixtures';
import { wipePhone } from './support/phone';
import { NO_REPLY, standIn } from './support/stand-in';

jest.mock('expo-notifications', () => ({
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
}));

beforeEach(wipePhone);

test('opening the app moves a reminder whose date has moved, and keeps one that it cannot check', async () => {
  const { election } = fixtureFor(calls.getKeyDates.output);
  const moved = { id: 'register', title: 'Last day to register', remindAt: '2099-03-01T09:00:00.000Z' };
  const identifiers = ['unreachable/register', `${election.id}/register`];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier })),
  );
  standIn.getKeyDates.mockImplementation(({ electionId }) =>
    electionId === election.id
      ? { election: { ...election, schedule: 'scheduled' }, items: [moved] }
      : Promise.reject(NO_REPLY),
  );

  followKeyDates();
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [{ identifier, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect([identifier, trigger.date.toISOString()]).toEqual([identifiers[1], moved.remindAt]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[identifiers[1]]]);
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';

const CHANNEL = 'key-dates';

const electionOf = (identifier) => identifier.split('/')[0];

async function scheduled() {
  const all = await Notifications.getAllScheduledNotificationsAsync();
  return all.map(({ identifier }) => identifier).filter((identifier) => identifier.includes('/'));
}

/** Reminders are set on the phone itself, so they need no account or signal, and the server never learns of them. */
export const reminders = {
  electionIds: async () => [...new Set((await scheduled()).map(electionOf))],

  async allow() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18n.t('guides:dates.title'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Replaces an election's reminders with one for each of these key dates. */
  async set(election, items) {
    const old = (await scheduled()).filter((identifier) => electionOf(identifier) === election.id);
    await Promise.all(old.map((identifier) => Notifications.cancelScheduledNotificationAsync(identifier)));
    for (const { id, title, remindAt } of items) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${election.id}/${id}`,
        content: {
          title: i18n.t('guides:reminders.tomorrow', { title: title ?? i18n.t('guides:dates.electionDay') }),
          body: election.title,
          data: { kind: 'keyDate.due', detail: { electionId: election.id } },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(remindAt),
          channelId: CHANNEL,
        },
      });
    }
  },
};

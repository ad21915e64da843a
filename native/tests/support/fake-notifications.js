import { Platform } from 'react-native';

/** The phone's side of notifications. A test sets `answer`, and plays the person through `tap`. */
export const tray = {
  reset: () =>
    Object.assign(tray, {
      permission: { granted: false, canAskAgain: true },
      answer: true,
      prompts: 0,
      channels: [],
      scheduled: new Map(),
      handler: null,
      lastTap: null,
      listeners: new Set(),
    }),
  tap(data) {
    tray.lastTap = { notification: { request: { content: { data } } } };
    tray.listeners.forEach((listener) => listener(tray.lastTap));
  },
};
tray.reset();

/** Stands in for expo-notifications. */
export const notifications = {
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,

  getPermissionsAsync: async () => tray.permission,
  async requestPermissionsAsync() {
    // Android 13 shows no prompt until a channel exists.
    const prompts =
      !tray.permission.granted &&
      tray.permission.canAskAgain &&
      (Platform.OS === 'ios' || tray.channels.length > 0);
    if (prompts)
      Object.assign(tray, {
        prompts: tray.prompts + 1,
        permission: { granted: tray.answer, canAskAgain: false },
      });
    return tray.permission;
  },
  setNotificationChannelAsync: async (id) => void (tray.channels = [...new Set([...tray.channels, id])]),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[phone]' })),
  setNotificationHandler: (handler) => void (tray.handler = handler),
  dismissAllNotificationsAsync: jest.fn(async () => {}),

  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tray.listeners.add(listener);
    return { remove: () => tray.listeners.delete(listener) };
  },

  scheduleNotificationAsync: async (request) => void tray.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void tray.scheduled.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...tray.scheduled.values()],
};

export { registerDevice } from '../services/notifications/devices.js';
export { countUnread, listNotifications, markNotificationsRead } from '../services/notifications/feed.js';
export { getNotificationSettings, updateNotificationSettings } from '../services/notifications/settings.js';

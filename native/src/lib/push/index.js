import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { api } from '../api';
import { onWake } from '../connection';
import { onUserChange, useSession } from '../session';
import { refreshSoon } from '../socket';

const settings = () => Constants.expoConfig?.extra ?? {};
const projectId = () => settings().eas?.projectId;
const isPossible = () =>
  Device.isDevice &&
  Constants.executionEnvironment !== 'storeClient' &&
  Boolean(projectId() && (Platform.OS === 'ios' || settings().androidPush));

let registeredSession = null;

// Android 13 shows its permission prompt only once a channel exists.
async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: i18next.t('notifications:channel.default'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('emergency', {
    name: i18next.t('notifications:channel.emergency'),
    importance: Notifications.AndroidImportance.MAX,
    // Android grants this only with access to Do Not Disturb, so Settings also leads to the channel's own switch.
    bypassDnd: true,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
}

/** `on`, `off` (not asked yet), `blocked` (only the phone's settings can allow it) or `unavailable`. */
export async function pushStatus() {
  if (!isPossible()) return 'unavailable';
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'on';
  return canAskAgain ? 'off' : 'blocked';
}

/** Android's own page for the emergency channel, where a person lets it through Do Not Disturb. */
export const openEmergencySettings = () =>
  Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig.android.package },
    { key: 'android.provider.extra.CHANNEL_ID', value: 'emergency' },
  ]).catch(() => openSettings());

async function registerDevice() {
  const { token: session } = useSession.getState();
  try {
    if (!session || session === registeredSession || (await pushStatus()) !== 'on') return;
    await createChannels();
    const { data } = await Notifications.getExpoPushTokenAsync({ projectId: projectId() });
    await api.registerDevice({ token: data, platform: Platform.OS });
    registeredSession = session;
  } catch {
    // The feed works without pushes, and the next wake tries again.
  }
}

/** Asks for permission, or opens the phone's settings after a final refusal. Gives the status after that. */
export async function enablePush() {
  const status = await pushStatus();
  if (status === 'blocked') await openSettings();
  if (status === 'off') {
    await createChannels();
    await Notifications.requestPermissionsAsync();
  }
  await registerDevice();
  return pushStatus();
}

/** Registers this phone for each session once permission is given. It never prompts. */
export function startPush() {
  // Reminders set on the phone need this too, in a build without pushes.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      refreshSoon();
      const shouldPlaySound = Boolean(request.content.data?.urgent);
      return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound, shouldSetBadge: false };
    },
  });
  const stops = [
    onWake(registerDevice),
    onUserChange((userId) => (userId ? registerDevice() : Notifications.dismissAllNotificationsAsync())),
  ];
  registerDevice();
  return () => stops.forEach((stop) => stop());
}

/** Calls back once with the data of each tapped push or reminder, including the one that launched the app. */
export function usePushTaps(onTap) {
  useEffect(() => {
    function handle(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  }, [onTap]);
}

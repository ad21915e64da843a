import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '@/lib/ids';

const KEY = 'device-key';

/**
 * Adds this device's random key to a sign-in, so that a stranger's wrong guesses cannot lock its owner out. There is
 * one key for all who share the phone, so it tells nothing of who has signed in.
 */
export async function withDeviceKey(input) {
  const deviceKey = (await AsyncStorage.getItem(KEY)) ?? newId();
  await AsyncStorage.setItem(KEY, deviceKey);
  return { ...input, deviceKey };
}

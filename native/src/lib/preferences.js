import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'preferences';

/** Choices that belong to this device rather than to an account. */
export const usePreferences = create(() => ({ theme: 'system', welcomed: false }));

export async function loadPreferences() {
  const stored = await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);
  usePreferences.setState(stored ?? {});
}

export function setPreferences(changes) {
  usePreferences.setState(changes);
  return AsyncStorage.setItem(KEY, JSON.stringify(usePreferences.getState()));
}

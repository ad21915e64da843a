import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'preferences';

/** Choices that belong to this device rather than to an account. */
export const usePreferences = create(() => ({ ready: false, theme: 'system', welcomed: false }));

export async function loadPreferences() {
  const stored = await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);
  usePreferences.setState({ ...stored, ready: true });
}

export function setPreferences(changes) {
  usePreferences.setState(changes);
  const { ready, ...choices } = usePreferences.getState();
  return AsyncStorage.setItem(KEY, JSON.stringify(choices));
}

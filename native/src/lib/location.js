import { MINUTE } from '@election-platform/contract/limits';
import * as Location from 'expo-location';
import { within } from './waiting';

const DEADLINE = 8000;

async function fix(ask) {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE });
  // With location switched off, Android would cover the screen with a dialog of its own.
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: ask };
  return recent ?? Location.getCurrentPositionAsync(options);
}

/**
 * `{ lat, lng }`, or null when location is denied, off or slow: indoors a fix may never come.
 * With `ask: false` it shows no prompt, and uses only a permission given earlier.
 */
export async function currentPosition({ ask = true } = {}) {
  try {
    const permission = ask
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return null;
    const position = await within(DEADLINE, fix(ask));
    return position ? { lat: position.coords.latitude, lng: position.coords.longitude } : null;
  } catch {
    return null;
  }
}

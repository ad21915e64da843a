import { MINUTE } from '@election-platform/contract/limits';
import * as Location from 'expo-location';

const DEADLINE = 8000;

async function fix() {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE });
  return recent ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
}

/**
 * `{ lat, lng }`, or null when location is denied, off or slow: indoors a fix may never come.
 * With `ask: false` it shows no prompt, and uses only a permission given earlier.
 */
export async function currentPosition({ ask = true } = {}) {
  let timer;
  try {
    const permission = ask
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return null;
    const late = new Promise((resolve) => (timer = setTimeout(resolve, DEADLINE)));
    const position = await Promise.race([fix(), late]);
    return position ? { lat: position.coords.latitude, lng: position.coords.longitude } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

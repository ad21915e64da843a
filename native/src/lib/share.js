import { webMapUrl } from '@election-platform/contract/geo';
import { originalOf } from '@election-platform/contract/translation-rules';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import { absoluteUrl } from './api';

export const copyText = (text) => setStringAsync(text);

/** Shares a screen's path, or any address. Says `shared`, or `copied` where a browser has no share sheet. */
export async function shareLink({ path, title }) {
  const url = absoluteUrl(path);
  if (Platform.OS === 'web' && !navigator.share) {
    await copyText(url);
    return 'copied';
  }
  // Android shares the message alone. Browsers reject when the person closes the sheet.
  const content =
    Platform.OS === 'android' ? { message: [title, url].filter(Boolean).join('\n') } : { title, url };
  await Share.share(content).catch(() => {});
  return 'shared';
}

// expo-linking's `openURL` would replace the app's own tab in a browser.
const open = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
const digitsOf = (phone) => phone.replace(/[^+\d]/g, '');

// Each of these says whether an app took it.
export const dial = (phone) => open(`tel:${digitsOf(phone)}`);
export const openWebPage = async (url) => /^https?:\/\//i.test(url) && open(url);

export function composeMessage({ phone, email, subject = '', body }) {
  const text = `body=${encodeURIComponent(body)}`;
  if (phone) return open(`sms:${digitsOf(phone)}${Platform.OS === 'ios' ? '&' : '?'}${text}`);
  const address = encodeURIComponent(email).replace('%40', '@');
  return open(`mailto:${address}?subject=${encodeURIComponent(subject)}&${text}`);
}

const MAP_URLS = {
  ios: (spot, words) => `https://maps.apple.com/?q=${words}${spot ? `&ll=${spot}` : ''}`,
  android: (spot, words) => (spot ? `geo:${spot}?q=${spot}` : `geo:0,0?q=${words}`),
};

export const canOpenInMaps = ({ lat, address }) => lat != null || Boolean(address);

/** Shows a place in the phone's own maps, by its position or else its address. */
export function openInMaps(place) {
  if (Platform.OS === 'web') return open(webMapUrl(place));
  const spot = place.lat == null ? null : `${place.lat},${place.lng}`;
  return open(MAP_URLS[Platform.OS](spot, encodeURIComponent(spot ? place.name : originalOf(place).address)));
}

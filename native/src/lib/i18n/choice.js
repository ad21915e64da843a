import { directionOf, LANGUAGES } from '@election-platform/contract/languages';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager, Platform } from 'react-native';
import { setPreferences, usePreferences } from '../preferences';
import { i18n } from './index';

// Android's own `languageCode` can be a retired one, such as `iw` for Hebrew.
const languageOf = (tag) => tag.split('-')[0];
const deviceTags = () => getLocales().map(({ languageTag }) => languageTag);

/** Those that the operator offers, the default first, as far as this device has heard and this app has them. */
export function offeredLanguages({ offered = [] }) {
  const known = offered.filter((language) => language in LANGUAGES);
  return known.length ? known : Object.keys(LANGUAGES);
}

/** The person's choice, or else the device's language, or else the operator's default. */
export function wantedLanguage() {
  const preferences = usePreferences.getState();
  const offered = offeredLanguages(preferences);
  return (
    [preferences.language, ...deviceTags().map(languageOf)].find((each) => offered.includes(each)) ??
    offered[0]
  );
}

const load = async (language) => (await LANGUAGES[language].load()).strings;

// A phone mirrors its layout only as the app starts.
async function turnLayout(direction) {
  const mirrored = direction === 'rtl';
  I18nManager.allowRTL(mirrored);
  I18nManager.forceRTL(mirrored);
  if (I18nManager.isRTL === mirrored || usePreferences.getState().restartedFor === direction) return;
  await setPreferences({ restartedFor: direction });
  await reloadAppAsync();
}

// Whoever comes from a script-free page goes on in its language, unless they have chosen one here.
async function takeLinksLanguage() {
  const language = new URLSearchParams(window.location.search).get('lang');
  const preferences = usePreferences.getState();
  if (!preferences.language && offeredLanguages(preferences).includes(language))
    await setPreferences({ language });
}

/** Runs once the preferences have loaded, before the first screen. */
export async function startLanguage() {
  if (Platform.OS === 'web') await takeLinksLanguage();
  const language = wantedLanguage();
  for (const [namespace, strings] of Object.entries(await load(language)))
    i18n.addResourceBundle(language, namespace, strings);
  const tag = deviceTags().find((each) => languageOf(each) === language) ?? language;
  await i18n.changeLanguage(tag.match(/^[a-z]{2,3}(-[A-Za-z]{4})?(-[A-Z]{2})?/)[0]);

  const dir = directionOf(language);
  // A screen reader chooses its voice by `lang`.
  if (Platform.OS === 'web') Object.assign(document.documentElement, { lang: language, dir });
  else await turnLayout(dir);
}

/** Restarts the app in this language. Rejects, changing nothing, if a browser cannot download it. */
export async function chooseLanguage(language) {
  await load(language);
  await setPreferences({ language });
  await reloadAppAsync();
}

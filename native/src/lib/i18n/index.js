import { en } from '@election-platform/contract/locales/en';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

const resources = { en };

// Android's own `languageCode` can be a retired one, such as `iw` for Hebrew.
const languageOf = (tag) => tag.split('-')[0];
const preferred =
  getLocales()
    .map(({ languageTag }) => languageTag)
    .find((tag) => languageOf(tag) in resources) ?? 'en';

/** The tag by which numbers and dates are written: the interface's language, in the person's region. */
export const locale = preferred.match(/^[a-z]{2,3}(-[A-Za-z]{4})?(-[A-Z]{2})?/)[0];

// A screen reader chooses its voice by this.
if (Platform.OS === 'web') document.documentElement.lang = languageOf(locale);

i18next.use(initReactI18next).init({
  resources,
  lng: languageOf(locale),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;

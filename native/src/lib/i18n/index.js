import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

const resources = { en };

const preferred = getLocales().find(({ languageCode }) => languageCode in resources);

/** The tag by which numbers and dates are written: the interface's language, in the person's region. */
export const locale = preferred?.languageTag.match(/^[a-z]{2,3}(-[A-Za-z]{4})?(-[A-Z]{2})?/)[0] ?? 'en';

i18next.use(initReactI18next).init({
  resources,
  lng: preferred?.languageCode ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;

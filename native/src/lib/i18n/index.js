import { isolated } from '@election-platform/contract/bidi';
import { directionOf } from '@election-platform/contract/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bundled } from './bundled';

i18next.use(initReactI18next).init({
  resources: bundled,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // A newer server may send a status or kind for which this app has no words.
  parseMissingKeyHandler: (_key, given) => given ?? i18next.t('general:unknownValue', '…'),
  // React escapes text itself.
  interpolation: { escape: (value) => isolated(value, currentDirection()) },
});

export const i18n = i18next;

/** The tag by which numbers and dates are written: the interface's language, in the person's region. */
export const currentLocale = () => i18next.language;
export const currentLanguage = () => i18next.language.split('-')[0];
export const currentDirection = () => directionOf(currentLanguage());

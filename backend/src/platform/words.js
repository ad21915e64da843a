import { createInstance } from 'i18next';
import { errors } from '@election-platform/contract/errors';
import { en } from '@election-platform/contract/locales/en';

const resources = { en };
const LANGUAGES = Object.keys(resources);

const catalogue = createInstance();
// Whatever shows the words escapes them.
catalogue.init({ resources, fallbackLng: 'en', initAsync: false, interpolation: { escapeValue: false } });

/** i18next's `t` for one language, over the strings that the app reads too: `t('gigs:title', values)`. */
export const translator = (language = 'en') => catalogue.getFixedT(language);

/** The language that a request asks for: `?lang=`, then `Accept-Language`. */
export const languageOf = (req) =>
  LANGUAGES.find((language) => language === req.query?.lang) ??
  (req.acceptsLanguages?.(...LANGUAGES) || 'en');

export const errorText = (code, values, language) =>
  translator(language)(errors[code].key, { replace: values });

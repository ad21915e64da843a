import { createInstance } from 'i18next';
import { isolated } from '@election-platform/contract/bidi';
import { errors } from '@election-platform/contract/errors';
import { directionOf, LANGUAGES } from '@election-platform/contract/languages';

const resources = {};
for (const [language, { load }] of Object.entries(LANGUAGES)) resources[language] = (await load()).strings;

function catalogueWith(interpolation) {
  const catalogue = createInstance();
  catalogue.init({ resources, fallbackLng: 'en', initAsync: false, interpolation });
  return catalogue;
}

// Whatever shows the words escapes them. Only right-to-left sentences mark off their values.
const CATALOGUES = {
  ltr: catalogueWith({ escapeValue: false }),
  rtl: catalogueWith({ escape: (value) => isolated(value, 'rtl') }),
};

/** i18next's `t` for one language, over the strings that the app reads too: `t('gigs:title', values)`. */
export const translator = (language = 'en') => CATALOGUES[directionOf(language)].getFixedT(language);

const offeredTo = (req) => req.app?.locals.languages ?? ['en'];

/** The offered language that a request asks for: `?lang=`, then `Accept-Language`, then the operator's default. */
export function languageOf(req) {
  const offered = offeredTo(req);
  // The app names exactly one, which spares its every request the weighing of a browser's list.
  const named = [String(req.query?.lang).split('-')[0].toLowerCase(), req.headers?.['accept-language']];
  return (
    named.find((language) => offered.includes(language)) ?? (req.acceptsLanguages?.(offered) || offered[0])
  );
}

/** The same for a person. A program that asks for no language has none, and is given records as they are stored. */
export function readersLanguage(req) {
  const asks = (req.headers['accept-language'] ?? '*') !== '*' || /[?&]lang=/.test(req.url);
  return asks ? languageOf(req) : undefined;
}

export const errorText = (code, values, language) =>
  translator(language)(errors[code].key, { replace: values });

import { LANGUAGES } from '@election-platform/contract/languages';
import { errorText, languageOf, translator } from '../platform/words.js';
import { html, page } from '../pages/html.js';
import { keepingLanguage, languageSwitcher } from '../pages/languages.js';

export function failurePage(req, code, values) {
  const language = languageOf(req);
  const title = errorText(code, values, language);
  const body = html`${languageSwitcher(req)}
    <h1>${title}</h1>
    <p><a href="${keepingLanguage(req, '/')}">${translator(language)('guides:plain.app')}</a></p>`;
  return page({ title, language, body });
}

const BUSY_PAGES = new Map(
  Object.keys(LANGUAGES).map((language) => {
    const title = errorText('overloaded', {}, language);
    return [language, Buffer.from(String(page({ title, language, body: html`<h1>${title}</h1>` })))];
  }),
);

/** For a browser that is turned away before Express has read its request. */
export function busyPage({ url, headers }) {
  const asked = /[?&]lang=([a-z]+)/.exec(url) ?? /^([a-z]+)/.exec(headers['accept-language'] ?? '');
  return BUSY_PAGES.get(asked?.[1]) ?? BUSY_PAGES.get('en');
}

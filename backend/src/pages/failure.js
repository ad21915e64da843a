import { errorText, languageOf, translator } from '../platform/words.js';
import { html, page } from './html.js';
import { keepingLanguage, languageSwitcher } from './languages.js';

export function failurePage(req, code, values) {
  const language = languageOf(req);
  const title = errorText(code, values, language);
  const body = html`${languageSwitcher(req)}
    <h1>${title}</h1>
    <p><a href="${keepingLanguage(req, '/')}">${translator(language)('guides:plain.app')}</a></p>`;
  return page({ title, language, body });
}

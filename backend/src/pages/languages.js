import { LANGUAGES } from '@election-platform/contract/languages';
import { languageOf, translator } from '../platform/words.js';
import { html } from './html.js';

const KEPT_IN_QUERY = ['q', 'district', 'constituencyId'];

/** A language that was asked for by name goes with every link. */
export function keepingLanguage(req, path) {
  if (!req.query.lang) return path;
  return `${path}${path.includes('?') ? '&' : '?'}lang=${languageOf(req)}`;
}

/** Links to the same page in each language that is offered, under that language's own name. */
export function languageSwitcher(req) {
  const offered = req.app.locals.languages;
  if (offered.length < 2) return null;
  const current = languageOf(req);
  const kept = Object.entries(req.query).filter(([name]) => KEPT_IN_QUERY.includes(name));
  function entryOf(language) {
    const { name } = LANGUAGES[language];
    if (language === current) return html`<b>${name}</b>`;
    const query = new URLSearchParams([...kept, ['lang', language]]);
    return html`<a href="?${query}" lang="${language}" target="_self">${name}</a>`;
  }
  const label = translator(current)('common:language.title');
  return html`<nav class="languages" aria-label="${label}">${offered.map(entryOf)}</nav>`;
}

/** Says that an official text is the original, or that no person has checked its translation. */
export const translationNotice = ({ t }, { translation = 'current' }) =>
  translation !== 'current' && t(`translations:notice.${translation}`);

export const titleNotice = ({ t }, { translation }) =>
  ['missing', 'outdated'].includes(translation) &&
  html`<p><small>${t('translations:originalTitle')}</small></p>`;

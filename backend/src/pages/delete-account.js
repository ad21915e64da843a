import { contactOf, DELETION_EFFECTS } from '@election-platform/contract/accounts';
import { calls } from '@election-platform/contract/calls';
import { parseInput, Refusal } from '../platform/refusal.js';
import { errorText, languageOf, translator } from '../platform/words.js';
import { closeAccount } from '../services/accounts/erasure.js';
import { authenticate } from '../services/accounts/sign-in.js';
import { html, page } from './html.js';
import { languageSwitcher } from './languages.js';

function formPage(req, { contact = '', problem } = {}) {
  const language = languageOf(req);
  const t = translator(language);
  const effect = (key) =>
    html`<li>
      <strong>${t(`settings:delete.${key}.title`)}</strong><br />${t(`settings:delete.${key}.text`)}
    </li>`;
  const body = html`${languageSwitcher(req)}
    <h1>${t('settings:delete.title')}</h1>
    <section>
      <h2>${t('settings:delete.final')}</h2>
      <ul>
        ${DELETION_EFFECTS.map(effect)}
      </ul>
    </section>
    <form method="post">
      ${problem && html`<p class="notice" role="alert">${problem}</p>`}
      <label
        >${t('accounts:contact')}<input
          name="contact"
          value="${contact}"
          autocomplete="username"
          dir="ltr"
          required
      /></label>
      <label
        >${t('accounts:password')}<input
          name="password"
          type="password"
          autocomplete="current-password"
          required
      /></label>
      <button class="button">${t('settings:delete.pageAction')}</button>
    </form>`;
  return page({ title: t('settings:delete.title'), body, language });
}

async function deleteAccount(ctx, req) {
  const language = languageOf(req);
  const contact = String(req.body?.contact ?? '');
  try {
    await ctx.rates.spend('address', req.ip);
    const input = parseInput(calls.login.input, { ...contactOf(contact), password: req.body?.password });
    await closeAccount(ctx, await authenticate(ctx, input, req.ip));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    req.res.status(error.status);
    const { code, values } = Object.values(error.problems ?? {})[0] ?? error;
    return formPage(req, { contact, problem: errorText(code, values, language) });
  }
  const t = translator(language);
  const body = html`<h1>${t('settings:delete.pageDone')}</h1>
    <p>${t('settings:delete.signedOut')}</p>`;
  return page({ title: t('settings:delete.pageDone'), body, language });
}

export const pages = {
  'GET /delete-account': (_ctx, req) => formPage(req),
  'POST /delete-account': deleteAccount,
};

import { dateFormatter } from '@election-platform/contract/election-rules';
import { showing } from '@election-platform/contract/cache-tags';
import { calls, settingOf } from '@election-platform/contract/calls';
import { id } from '@election-platform/contract/fields';
import { parseInput, refuse } from '../platform/refusal.js';
import { languageOf, translator } from '../platform/words.js';
import { operatorOf } from '../services/admin/operator.js';
import { inLanguage } from '../services/reader-language/replies.js';
import { TRANSLATED } from '../services/reader-language/stored.js';
import { html, page } from './html.js';
import { keepingLanguage, languageSwitcher, titleNotice } from './languages.js';

const formats = new Map();

function formatsOf(language) {
  if (!formats.has(language)) {
    const locale = language === 'en' ? 'en-GB' : language;
    const days = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeZone: 'UTC' });
    const moments = new Map();
    const style = {
      day: 'numeric',
      month: 'long',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    };
    formats.set(language, {
      longDay: (date) => days.format(new Date(date)),
      number: new Intl.NumberFormat(locale).format,
      percent: new Intl.NumberFormat(locale, { style: 'percent', minimumFractionDigits: 1 }).format,
      moment(time, timeZone) {
        if (!moments.has(timeZone)) moments.set(timeZone, dateFormatter(locale, { ...style, timeZone }));
        return moments.get(timeZone).format(new Date(time));
      },
    });
  }
  return formats.get(language);
}

/** Answers a cached call from a page's path and query, checked and kept as the API would. */
function readCall(ctx, req, language, service, values) {
  const call = calls[service.name];
  const ids = Object.entries(req.params).filter(([name]) => name.endsWith('Id'));
  const input = {
    ...parseInput(call.input, { ...req.query, limit: undefined, ...values }),
    ...Object.fromEntries(
      ids.map(([name, value]) => [name, id.safeParse(value).data ?? refuse('not_found')]),
    ),
  };
  const options = {
    tag: (reply) => [settingOf(call.cache, input, reply), TRANSLATED].flat(),
    size: (reply) => 3 * JSON.stringify(reply).length,
  };
  const load = async () => inLanguage(ctx, call.name, await service(ctx, null, input), language);
  return ctx.cache.get(`${language} ${call.name} ${JSON.stringify(input)}`, options, load);
}

/** Makes a page of `render(visit)`. A visit has the reader's words and formats, `read(service)`, and `link(path, query)`. */
export const plain = (render) => (ctx, req) => {
  const language = languageOf(req);
  function link(path, query = {}) {
    const search = String(new URLSearchParams(Object.entries(query).filter(([, value]) => value)));
    return keepingLanguage(req, search ? `${path}?${search}` : path);
  }
  const read = (service, values) => readCall(ctx, req, language, service, values);
  const q = typeof req.query.q === 'string' ? req.query.q.trim() : '';
  return render({
    ctx,
    req,
    q,
    language,
    t: translator(language),
    ...formatsOf(language),
    link,
    read,
  });
};

export function sourceOf({ t }, { sourceName, sourceUrl }) {
  const name = sourceName ?? sourceUrl;
  const words = name ? t('elections:source.named', { name }) : t('elections:source.none');
  return sourceUrl ? html`<a href="${sourceUrl}" rel="noreferrer">${words}</a>` : words;
}

export function scheduleOf({ t }, ...records) {
  const changed = records.find(({ schedule }) => schedule !== 'scheduled');
  if (!changed) return null;
  const name = changed.title ?? changed.name;
  return html`<p><strong>${t(`elections:scheduleNotice.${changed.schedule}.title`, { name })}</strong></p>`;
}

export const searchForm = ({ t, q, req, language }, action, label) =>
  html`<form action="${action}">
    <label>${label}<input name="q" value="${q}" maxlength="200" dir="auto" /></label>
    ${req.query.lang && html`<input type="hidden" name="lang" value="${language}" />`}
    <button class="button">${t('guides:plain.search')}</button>
  </form>`;

export const nextLink = ({ t, q, link }, { nextCursor: cursor }) =>
  cursor && html`<p><a href="${link('', { q, cursor })}" rel="next">${t('guides:plain.next')}</a></p>`;

/** Who runs the service, and that nobody registers or votes on it. */
export async function operatorNotice({ ctx, t }) {
  const { name, isAuthority } = await ctx.cache.get('plain operator', { tag: showing('operator') }, () =>
    operatorOf(ctx.db.read),
  );
  const kind = isAuthority ? 'authority' : 'independent';
  return t(`elections:notice.${name ? kind : 'unnamed'}`, { name });
}

/** The frame of every text-only page of official data. `appPath` is the same thing in the app. */
export async function plainPage(visit, { title, election, appPath, body }) {
  const { t, req, language, link } = visit;
  const about =
    election &&
    html`<p><small>${sourceOf(visit, election)}</small></p>
      <p><a href="${link(`/plain/elections/${election.id}`)}" dir="auto">${election.title}</a></p>
      ${titleNotice(visit, election)}`;
  return page({
    title,
    language,
    body: html`${languageSwitcher(req)}
      <p class="notice">${await operatorNotice(visit)}</p>
      <h1 dir="auto">${title}</h1>
      ${body}
      <footer>
        ${about}
        <p>
          <a href="${link('/plain')}">${t('guides:plain.all')}</a> ·
          <a href="${link(appPath)}">${t('guides:plain.app')}</a>
        </p>
      </footer>`,
  });
}

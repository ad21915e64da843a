import { shownStanceOf } from '@election-platform/contract/closing-rules';
import { isClosed } from '@election-platform/contract/complaint-rules';
import { translator } from '../platform/words.js';
import { clip, publicComplaint } from './complaint-parts.js';
import { html, page } from './html.js';
import { keepingLanguage, languageSwitcher } from './languages.js';
import { PAPER_STYLE } from './paper-style.js';

// What one sheet has room for. The code leads to the rest.
const MOST_CANDIDATES = 5;
const LETTERS_OF_RESPONSES = 900;

// A profile can go with its account, which leaves only the signature.
const isBy =
  ({ profileId, name }) =>
  (entry) =>
    !entry.byAuthor && (entry.profileId ?? entry.authorName) === (profileId ?? name);

/** The seat's candidates, then those who acted on it and are linked no longer. */
function candidatesOf({ recipients, responses: entries }) {
  const candidates = [...recipients];
  for (const entry of entries) {
    if (entry.byAuthor || !entry.authorName || candidates.some((known) => isBy(known)(entry))) continue;
    const former = { profileId: entry.profileId, name: entry.authorName };
    candidates.push({ ...former, stance: shownStanceOf(entries, isBy(former)) });
  }
  return candidates;
}

const isCrowded = (complaint) => complaint.body.length + 400 * candidatesOf(complaint).length > 1800;

function candidateRow({ complaint, day }, t, candidate, room) {
  const { name, stance } = candidate;
  const own = complaint.responses.filter(isBy(candidate));
  const words = own.findLast(({ text }) => text);
  const passing = own.findLast(({ passedTo }) => passedTo);
  return html`<tr>
    <th scope="row"><bdi>${name}</bdi><small>${t(`complaints:stance.${stance}`)}</small></th>
    <td>
      ${passing && html`<div>${t(passing.reference ? 'complaints:history.passedWithReference' : 'complaints:history.passedTo', passing)}</div>`}
      ${words && html`<bdi>${clip(words.text, room)}</bdi> <small>${day(words.createdAt)}</small>`}
    </td>
  </tr>`;
}

function responses(shown, t) {
  const candidates = candidatesOf(shown.complaint);
  const hasSpoken = ({ stance }) => stance !== 'silent';
  const chosen = candidates.toSorted((a, b) => hasSpoken(b) - hasSpoken(a)).slice(0, MOST_CANDIDATES);
  const room = LETTERS_OF_RESPONSES / Math.max(1, chosen.filter(hasSpoken).length);
  const left = candidates.length - chosen.length;
  return (
    chosen.length > 0 &&
    html`<h2>${t('complaints:detail.stances')}</h2>
      <table>
        ${candidates.filter((each) => chosen.includes(each)).map((each) => candidateRow(shown, t, each, room))}
      </table>
      ${left > 0 && html`<p><small>${t('complaints:print.moreCandidates', { count: left })}</small></p>`}`
  );
}

function letter(shown, t, { code, today }) {
  const { title, body, place, lat, lng, photoUrls, createdAt, supportCount } = shown.complaint;
  const where = [place, lat !== null && `${lat.toFixed(5)}, ${lng.toFixed(5)}`].filter(Boolean);
  const total = {
    value: supportCount.toLocaleString(shown.language),
    label: t('supports:figures.supportCount'),
  };
  return html`<div class="head">
      <div>
        <div class="overline">${shown.overline}</div>
        <h1 dir="auto">${title}</h1>
        <small><bdi>${shown.author}</bdi> · ${shown.day(createdAt)}</small>
      </div>
      ${code}
    </div>
    <p dir="auto">${body}</p>
    ${where.length > 0 && html`<p><b>${t('complaints:place.title')}</b>${where.map((part) => html` · <bdi>${part}</bdi>`)}</p>`}
    <div class="row">
      ${photoUrls.map((url, index) => html`<img src="${url}" alt="${shown.photoLabel(index)}" />`)}
    </div>
    <div class="row figures">
      ${[total, ...shown.figures].map(({ value, label }) => html`<div><b>${value}</b><small>${label}</small></div>`)}
    </div>
    ${shown.voidings.slice(-1).map((text) => html`<p><small>${text}</small></p>`)} ${responses(shown, t)}
    <p>
      <small
        >${t('complaints:print.source', { day: today })}
        <a href="${shown.url}" dir="ltr">${shown.url}</a></small
      >
    </p>`;
}

function poster(shown, t, { code, today }) {
  const { complaint } = shown;
  return html`<div class="poster">
    <div class="overline large">${shown.overline}</div>
    <h1 dir="auto">${complaint.title}</h1>
    ${complaint.place && html`<p dir="auto">${complaint.place}</p>`}
    ${complaint.photoUrls.slice(0, 1).map((url) => html`<img src="${url}" alt="${shown.photoLabel(0)}" />`)}
    <p class="large">${[shown.supports, shown.missing].filter(Boolean).join(' · ')}</p>
    ${code}
    <p class="overline large">
      ${t(isClosed(complaint) ? 'complaints:print.scanToRead' : 'complaints:print.scanToSupport')}
    </p>
    <p>
      <small><a href="${shown.url}" dir="ltr">${shown.url}</a> · ${today}</small>
    </p>
  </div>`;
}

const printable = (sheetOf) => async (ctx, req) => {
  const shown = await publicComplaint(ctx, req);
  const { complaint, language } = shown;
  const t = translator(language);
  // The drawing is the library's own markup, and holds nobody's text.
  const { toString: drawCode } = await import('qrcode');
  const drawing = html([await drawCode(shown.url, { type: 'svg' })]);
  const code = html`<div class="code" role="img" aria-label="${t('complaints:print.code')}">${drawing}</div>`;
  return page({
    title: complaint.title,
    language,
    head: PAPER_STYLE,
    body: html`${languageSwitcher(req)}
      <nav>
        <p>
          <a href="${keepingLanguage(req, `/complaints/${complaint.id}`)}">${t('complaints:edit.open')}</a> ·
          ${t('complaints:print.how')}
        </p>
      </nav>
      <article class="paper ${sheetOf === letter && isCrowded(complaint) && 'dense'}">
        ${sheetOf(shown, t, { code, today: shown.day(ctx.clock.now()) })}
      </article>`,
  });
};

export const pages = {
  'GET /p/:complaintId/letter': printable(letter),
  'GET /p/:complaintId/poster': printable(poster),
};

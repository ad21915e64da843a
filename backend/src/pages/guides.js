import { blocksOf, piecesOf, termsOf, TOPICS } from '@election-platform/contract/guide-rules';
import { refuse } from '../platform/refusal.js';
import { listElections } from '../services/elections/elections.js';
import { getElectionDay } from '../services/guides/election-day.js';
import { getGuide } from '../services/guides/guide.js';
import { getKeyDates } from '../services/guides/key-dates.js';
import { getLiveResults } from '../services/live-results/count.js';
import { html } from './html.js';
import { translationNotice } from './languages.js';
import { nextLink, plain, plainPage, scheduleOf, searchForm, sourceOf } from './plain-layout.js';
import { electionTable } from './result-tables.js';

const ELECTIONS_PER_PAGE = 25;

const linked = (text) =>
  piecesOf(text).map((piece) =>
    piece.isLink ? html`<a href="${piece.text}" rel="noreferrer">${piece.text}</a>` : piece.text,
  );

function blockOf({ kind, text, number }) {
  if (kind === 'heading') return html`<h2>${text}</h2>`;
  return html`<p>${{ bullet: '• ', step: `${number}. ` }[kind]}${linked(text)}</p>`;
}

function partOf(visit, part) {
  const { t, longDay } = visit;
  if (!part) return html`<section>${t('guides:notPublished')}</section>`;
  const termOf = ({ term, meaning }) => html`<p><b>${term}</b>: ${linked(meaning)}</p>`;
  const text = part.topic === 'glossary' ? termsOf(part.body).map(termOf) : blocksOf(part.body).map(blockOf);
  const notice = translationNotice(visit, part);
  return html`${notice && html`<p><strong>${notice}</strong></p>`}
    <section dir="auto">${text}</section>
    <p>${sourceOf(visit, part)}<br />${t('guides:checkedOn', { day: longDay(part.checkedOn) })}</p>`;
}

async function electionsPage(visit) {
  const { t, read, link, longDay } = visit;
  const list = await read(listElections, { limit: ELECTIONS_PER_PAGE });
  const entryOf = ({ id, title, date, schedule }) =>
    html`<p>
      <a href="${link(`/plain/elections/${id}`)}" dir="auto">${title}</a><br />
      ${schedule === 'scheduled' ? longDay(date) : t(`elections:schedule.${schedule}`)}
    </p>`;
  const body = html`<section>
      ${list.items.length ? list.items.map(entryOf) : t('elections:list.none')}
    </section>
    ${nextLink(visit, list)}`;
  return plainPage(visit, { title: t('elections:list.title'), appPath: '/elections', body });
}

async function electionPage(visit) {
  const { t, read, link, longDay } = visit;
  const { election, parts } = await read(getGuide);
  const { hasDistricts } = await read(getElectionDay);
  const live = await read(getLiveResults);
  const here = `/plain/elections/${election.id}`;
  const entryOf = (topic) =>
    parts.some((part) => part.topic === topic)
      ? html`<p><a href="${link(`${here}/guide/${topic}`)}">${t(`guides:topic.${topic}`)}</a></p>`
      : html`<p>${t(`guides:topic.${topic}`)} · <small>${t('guides:notPublished')}</small></p>`;
  const search = (title, path, label) =>
    html`<section>
      <h2>${title}</h2>
      ${searchForm(visit, here + path, label)}
    </section>`;
  const body = html`<p>
      ${longDay(election.date)} · <a href="${link(`${here}/dates`)}">${t('guides:dates.title')}</a>
    </p>
    ${scheduleOf(visit, election)}${live.figuresAt && electionTable(visit, live)}
    ${hasDistricts && search(t('stations:finder.title'), '/my-station', t('stations:finder.search'))}
    ${search(t('guides:plain.find'), '/constituencies', t('guides:plain.constituency'))}
    <section>
      <h2>${t('guides:guide.title')}</h2>
      ${TOPICS.map(entryOf)}
    </section>`;
  return plainPage(visit, { title: election.title, election, appPath: `/elections/${election.id}`, body });
}

async function topicPage(visit) {
  const { topic } = visit.req.params;
  if (!TOPICS.includes(topic)) refuse('not_found');
  const { election, parts } = await visit.read(getGuide);
  return plainPage(visit, {
    title: visit.t(`guides:topic.${topic}`),
    election,
    appPath: `/vote/${topic}?electionId=${election.id}`,
    body: [
      scheduleOf(visit, election),
      partOf(
        visit,
        parts.find((part) => part.topic === topic),
      ),
    ],
  });
}

async function datesPage(visit) {
  const { t, read, link, longDay } = visit;
  const { election, items } = await read(getKeyDates);
  const entryOf = ({ title, date, time, note, translation }) =>
    html`<p>
      <b dir="auto">${title ?? t('guides:dates.electionDay')}</b><br />
      ${longDay(date)}${time && ` · ${time}`}${note && html`<br /><bdi>${note}</bdi>`}
      ${translation && translation !== 'current' && html`<br /><small>${translationNotice(visit, { translation })}</small>`}
    </p>`;
  const calendar = link(`/api/elections/${election.id}/dates.ics`, { reminders: true });
  const body = html`${scheduleOf(visit, election)}
    <section>${items.map(entryOf)}</section>
    <p>${t('guides:dates.zone', { zone: election.timeZone })}</p>
    <a class="button" href="${calendar}">${t('guides:plain.calendar')}</a>`;
  return plainPage(visit, {
    title: t('guides:dates.title'),
    election,
    appPath: `/vote/dates?electionId=${election.id}`,
    body,
  });
}

export const pages = {
  'GET /plain': plain(electionsPage),
  'GET /plain/elections/:electionId': plain(electionPage),
  'GET /plain/elections/:electionId/guide/:topic': plain(topicPage),
  'GET /plain/elections/:electionId/dates': plain(datesPage),
};

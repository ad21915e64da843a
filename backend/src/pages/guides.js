import { blocksOf, piecesOf, termsOf, TOPIC_TITLES, TOPICS } from '@election-platform/contract/guide-rules';
import { refuse } from '../platform/refusal.js';
import { listElections } from '../services/elections/elections.js';
import { getGuide } from '../services/guides/guide.js';
import { getKeyDates } from '../services/guides/key-dates.js';
import { html } from './html.js';
import { inputOf, longDay, nextLink, plainPage, scheduleOf, searchForm, sourceOf } from './plain-layout.js';

const ELECTIONS_PER_PAGE = 25;

const linked = (text) =>
  piecesOf(text).map((piece) =>
    piece.isLink ? html`<a href="${piece.text}" rel="noreferrer">${piece.text}</a>` : piece.text,
  );

function blockOf({ kind, text, number }) {
  if (kind === 'heading') return html`<h2>${text}</h2>`;
  return html`<p>${{ bullet: '• ', step: `${number}. ` }[kind]}${linked(text)}</p>`;
}

function partOf(part) {
  if (!part) return html`<section>Not published yet</section>`;
  const termOf = ({ term, meaning }) => html`<p><b>${term}</b>: ${linked(meaning)}</p>`;
  const text = part.topic === 'glossary' ? termsOf(part.body).map(termOf) : blocksOf(part.body).map(blockOf);
  return html`<section dir="auto">${text}</section>
    <p>${sourceOf(part)} Last checked on ${longDay(part.checkedOn)}.</p>`;
}

async function electionsPage(ctx, req) {
  const list = await listElections(ctx, null, inputOf(req, 'listElections', ELECTIONS_PER_PAGE));
  const entryOf = (election) =>
    html`<p>
      <a href="/plain/elections/${election.id}" dir="auto">${election.title}</a
      ><br />${longDay(election.date)}
    </p>`;
  const body = html`<section>
      ${list.items.length ? list.items.map(entryOf) : 'No elections are listed yet.'}
    </section>
    ${nextLink(list)}`;
  return plainPage(ctx, { title: 'Elections', appPath: '/elections', body });
}

async function electionPage(ctx, req) {
  const { election, parts } = await getGuide(ctx, null, inputOf(req, 'getGuide'));
  const here = `/plain/elections/${election.id}`;
  const entryOf = (topic) =>
    parts.some((part) => part.topic === topic)
      ? html`<p><a href="${here}/guide/${topic}">${TOPIC_TITLES[topic]}</a></p>`
      : html`<p>${TOPIC_TITLES[topic]}: <small>Not published yet</small></p>`;
  const body = html`<p>${longDay(election.date)} · <a href="${here}/dates">Key dates</a></p>
    ${scheduleOf(election)}
    <section>
      <h2>Candidates, results and polling stations</h2>
      ${searchForm(`${here}/constituencies`, 'Constituency name or code')}
    </section>
    <section>
      <h2>How to vote</h2>
      ${TOPICS.map(entryOf)}
    </section>`;
  return plainPage(ctx, { title: election.title, election, appPath: `/elections/${election.id}`, body });
}

async function topicPage(ctx, req) {
  const { topic } = req.params;
  if (!TOPICS.includes(topic)) refuse('not_found');
  const { election, parts } = await getGuide(ctx, null, inputOf(req, 'getGuide'));
  const body = [scheduleOf(election), partOf(parts.find((part) => part.topic === topic))];
  return plainPage(ctx, {
    title: TOPIC_TITLES[topic],
    election,
    appPath: `/vote/${topic}?electionId=${election.id}`,
    body,
  });
}

async function datesPage(ctx, req) {
  const { election, items } = await getKeyDates(ctx, null, inputOf(req, 'getKeyDates'));
  const entryOf = ({ title, date, time, note }) =>
    html`<p dir="auto">
      <b>${title ?? 'Election day'}</b
      ><br />${longDay(date)}${time && ` at ${time}`}${note && html`<br />${note}`}
    </p>`;
  const body = html`${scheduleOf(election)}
    <section>${items.map(entryOf)}</section>
    <p>Times are in ${election.timeZone}.</p>
    <a class="button" href="/api/elections/${election.id}/dates.ics?reminders=true"
      >Add to my calendar, with reminders</a
    >`;
  return plainPage(ctx, {
    title: 'Key dates',
    election,
    appPath: `/vote/dates?electionId=${election.id}`,
    body,
  });
}

export const pages = {
  'GET /plain': electionsPage,
  'GET /plain/elections/:electionId': electionPage,
  'GET /plain/elections/:electionId/guide/:topic': topicPage,
  'GET /plain/elections/:electionId/dates': datesPage,
};

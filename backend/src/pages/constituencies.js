import { placeIdOf } from '@election-platform/contract/election-rules';
import { getElection, listConstituencies } from '../services/elections/elections.js';
import { getResults } from '../services/elections/results.js';
import { html } from './html.js';
import { nextLink, plain, plainPage, searchForm } from './plain-layout.js';
import { raceTable } from './result-tables.js';

// This keeps a page under 20 KB.
const CONSTITUENCIES_PER_PAGE = 40;

async function constituenciesPage(visit) {
  const { t, req, read, link } = visit;
  const election = await read(getElection);
  const list = await read(listConstituencies, { limit: CONSTITUENCIES_PER_PAGE });
  const entryOf = ({ id, name }) =>
    html`<p><a href="${link(`/plain/constituencies/${id}`)}" dir="auto">${name}</a></p>`;
  const body = html`${searchForm(visit, req.path, t('guides:plain.constituency'))}
    <section>${list.items.length ? list.items.map(entryOf) : t('common:noMatch')}</section>
    ${nextLink(visit, list)}`;
  const title = t('elections:detail.constituencies');
  return plainPage(visit, { title, election, appPath: `/elections/${election.id}`, body });
}

async function racePage(visit) {
  const { t, read, link, longDay } = visit;
  const race = await read(getResults);
  const { election, constituency, stationCount } = race;
  const stations = link(`/plain/constituencies/${placeIdOf(constituency)}/stations`);
  const body = html`<p>${longDay(election.date)}</p>
    ${raceTable(visit, race)}
    ${stationCount > 0 && html`<a class="button" href="${stations}">${t('stations:title')}</a>`}`;
  return plainPage(visit, {
    title: constituency.name,
    election,
    appPath: `/constituencies/${constituency.id}`,
    body,
  });
}

export const pages = {
  'GET /plain/elections/:electionId/constituencies': plain(constituenciesPage),
  'GET /plain/constituencies/:constituencyId': plain(racePage),
};

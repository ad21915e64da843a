import { webMapUrl } from '@election-platform/contract/geo';
import { getMyStation, listDistricts } from '../services/districts/finding.js';
import { getResults } from '../services/elections/results.js';
import { listStations } from '../services/elections/stations.js';
import { getElectionDay } from '../services/guides/election-day.js';
import { html } from './html.js';
import { nextLink, plain, plainPage, scheduleOf, searchForm } from './plain-layout.js';

// This keeps a page under 20 KB.
const PER_PAGE = 15;

function stationOf({ t }, station, url = webMapUrl(station)) {
  const { name, address, opens, closes, booths, accessibility } = station;
  const known = [opens && 'opens', closes && 'closes'].filter(Boolean).join('_');
  const facts = [
    address,
    known && t(`stations:hours.${known}`, { opens, closes }),
    booths && t('stations:booths', { count: booths }),
    accessibility,
    url && html`<a href="${url}" rel="noreferrer">${t('stations:openInMaps')}</a>`,
  ];
  return html`<p>
    <b dir="auto">${name}</b>${facts.filter(Boolean).map((fact) => html`<br /><bdi>${fact}</bdi>`)}
  </p>`;
}

async function stationsPage(visit) {
  const { t, req, read } = visit;
  const { election, constituency } = await read(getResults);
  const list = await read(listStations, { limit: PER_PAGE });
  // An address in a link would triple in size, so the list links only positions.
  const entryOf = (station) => stationOf(visit, station, webMapUrl({ lat: station.lat, lng: station.lng }));
  const body = html`${scheduleOf(visit, election, constituency)}
    <p>${t('stations:checkAssigned')}</p>
    ${searchForm(visit, req.path, t('stations:search'))}
    <section>
      ${list.items.length ? list.items.map(entryOf) : t(visit.q ? 'stations:noMatch' : 'stations:none')}
    </section>
    ${nextLink(visit, list)}`;
  const title = t('stations:titleIn', { name: constituency.name });
  return plainPage(visit, { title, election, appPath: `/constituencies/${constituency.id}/stations`, body });
}

function districtOf({ t, req, link }, { code, name, constituencyId, constituencyName }) {
  return html`<p>
    <a href="${link(req.path, { district: code, constituencyId })}" dir="auto">${name}</a><br />
    <small>${t('stations:mine.district', { code, constituency: constituencyName })}</small>
  </p>`;
}

const choicesOf = (visit, districts) =>
  html`<section>
    ${districts.length ? districts.map((district) => districtOf(visit, district)) : visit.t('stations:finder.noMatch')}
  </section>`;

function assignmentOf(visit, { district, stations, choices }) {
  const { t } = visit;
  if (!district) return choicesOf(visit, choices);
  return html`${districtOf(visit, district)}
    <section>
      <h2>${t(stations.length ? 'stations:mine.yours' : 'stations:mine.unserved')}</h2>
      ${stations.length > 1 && html`<p>${t('stations:mine.several')}</p>`}
      ${stations.map((station) => stationOf(visit, station))}
    </section>`;
}

/** A code goes straight to its stations. Anything else lists the districts to choose from. */
async function lookUp(visit) {
  const { q, req, read } = visit;
  if (!q) return req.query.district && assignmentOf(visit, await read(getMyStation));
  const byCode = await read(getMyStation, { district: q });
  if (byCode.district) return assignmentOf(visit, byCode);
  const list = await read(listDistricts, { limit: PER_PAGE });
  return [choicesOf(visit, list.items), nextLink(visit, list)];
}

async function myStationPage(visit) {
  const { t, req, read, longDay } = visit;
  const { election, hasDistricts } = await read(getElectionDay);
  const constituencies = `/plain/elections/${election.id}/constituencies`;
  const finder = hasDistricts
    ? [await lookUp(visit), searchForm(visit, req.path, t('stations:finder.search'))]
    : [
        html`<p>${t('stations:checkAssigned')}</p>`,
        searchForm(visit, constituencies, t('guides:plain.constituency')),
      ];
  const body = [html`<p>${longDay(election.date)}</p>`, scheduleOf(visit, election), finder];
  return plainPage(visit, {
    title: t('stations:mine.title'),
    election,
    appPath: `/vote/station?electionId=${election.id}`,
    body,
  });
}

export const pages = {
  'GET /plain/constituencies/:constituencyId/stations': plain(stationsPage),
  'GET /plain/elections/:electionId/my-station': plain(myStationPage),
};

import { getElection, listConstituencies } from '../services/elections/elections.js';
import { getResults } from '../services/elections/results.js';
import { listStations } from '../services/elections/stations.js';
import { html } from './html.js';
import { inputOf, longDay, nextLink, plainPage, scheduleOf, searchForm } from './plain-layout.js';

// These keep a page under 20 KB.
const CONSTITUENCIES_PER_PAGE = 40;
const STATIONS_PER_PAGE = 15;
const CORRECTIONS_SHOWN = 5;

const OUTCOMES = {
  unopposed: 'Elected unopposed.',
  tied: 'Tied for the last seat, which has not been settled here yet.',
  counted: 'No winner has been declared yet.',
};

const number = (value) => value.toLocaleString('en');
const percent = (share) => `${(share * 100).toFixed(1)}%`;

async function constituenciesPage(ctx, req) {
  const input = inputOf(req, 'listConstituencies', CONSTITUENCIES_PER_PAGE);
  const election = await getElection(ctx, null, input);
  const list = await listConstituencies(ctx, null, input);
  const entryOf = ({ id, name }) => html`<p><a href="/plain/constituencies/${id}" dir="auto">${name}</a></p>`;
  const body = html`${searchForm(req.path, 'Constituency name or code', input.q)}
    <section>${list.items.length ? list.items.map(entryOf) : 'No constituency matches that.'}</section>
    ${nextLink(list, input.q)}`;
  return plainPage(ctx, { title: 'Constituencies', election, appPath: `/elections/${election.id}`, body });
}

function candidateOf({ name, party, isWinner }) {
  return html`${name}${isWinner && html` <b>(elected)</b>`}${party && html`<br /><small>${party}</small>`}`;
}

function countOf({ results, turnout, majority }) {
  const rowOf = (result) =>
    html`<tr>
      <td>${candidateOf(result)}</td>
      <td>
        ${result.share !== null && html`${number(result.votes)}<br /><small>${percent(result.share)}</small>`}
      </td>
    </tr>`;
  return html`<table>
      <tr>
        <th>Candidate</th>
        <th style="width:5rem">Votes</th>
      </tr>
      ${results.map(rowOf)}
    </table>
    <p>
      Turnout: ${turnout === null ? 'Not reported' : percent(turnout)}.
      ${majority !== null && `Majority: ${number(majority)}.`}
    </p>`;
}

function ballotOf({ results }) {
  if (!results.length) return 'No candidates are listed yet.';
  return html`<h2>On the ballot, A to Z</h2>
    ${results.map((result) => html`<p>${candidateOf(result)}</p>`)}`;
}

async function racePage(ctx, req) {
  const race = await getResults(ctx, null, inputOf(req, 'getResults'));
  const { election, constituency, outcome, stationCount } = race;
  const schedule = scheduleOf(election, constituency);
  const awaited = outcome === 'awaited' && election.status === 'past' && !schedule;
  const verdict = awaited ? 'Results awaited.' : OUTCOMES[outcome];
  const correctionOf = ({ createdAt, reason }) => html`<p>Corrected on ${longDay(createdAt)}: ${reason}</p>`;
  const body = html`<p>${longDay(election.date)}</p>
    ${schedule}${verdict && html`<p><strong>${verdict}</strong></p>`}
    <section>${race.totalVotes ? countOf(race) : ballotOf(race)}</section>
    ${race.corrections.slice(0, CORRECTIONS_SHOWN).map(correctionOf)}
    ${stationCount > 0 && html`<a class="button" href="/plain/constituencies/${constituency.id}/stations">Polling stations (${number(stationCount)})</a>`}`;
  return plainPage(ctx, {
    title: constituency.name,
    election,
    appPath: `/constituencies/${constituency.id}`,
    body,
  });
}

function stationOf({ name, address, opens, closes, booths, accessibility }) {
  const facts = [
    address,
    opens && `Opens: ${opens}`,
    closes && `Closes: ${closes}`,
    booths && `Booths: ${booths}`,
    accessibility && `Access: ${accessibility}`,
  ];
  return html`<p dir="auto"><b>${name}</b>${facts.filter(Boolean).map((fact) => html`<br />${fact}`)}</p>`;
}

async function stationsPage(ctx, req) {
  const input = inputOf(req, 'listStations', STATIONS_PER_PAGE);
  const { election, constituency } = await getResults(ctx, null, input);
  const list = await listStations(ctx, null, input);
  const body = html`${scheduleOf(election, constituency)}
    <p>The election authority decides where you may vote. Check your poll card or ask them.</p>
    ${searchForm(req.path, 'Station name or address', input.q)}
    <section>${list.items.length ? list.items.map(stationOf) : 'No polling stations were found.'}</section>
    ${nextLink(list, input.q)}`;
  const title = `Polling stations in ${constituency.name}`;
  return plainPage(ctx, { title, election, appPath: `/constituencies/${constituency.id}/stations`, body });
}

export const pages = {
  'GET /plain/elections/:electionId/constituencies': constituenciesPage,
  'GET /plain/constituencies/:constituencyId': racePage,
  'GET /plain/constituencies/:constituencyId/stations': stationsPage,
};

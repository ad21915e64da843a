import { correctionLine } from '@election-platform/contract/ballot-rules';
import { stationsLine } from '@election-platform/contract/live-rules';
import { html } from './html.js';
import { scheduleOf } from './plain-layout.js';

// These keep a page under 20 KB.
const CORRECTIONS_SHOWN = 5;
const CHANGES_SHOWN = 12;
const PARTIES_SHOWN = 20;

const OUTCOMES = {
  unopposed: 'elections:race.unopposed',
  tied: 'elections:race.tied.text',
  counted: 'elections:race.counted.title',
};

const strong = (text) => text && html`<p><strong>${text}</strong></p>`;

const updated = ({ t, moment }, figuresAt, { timeZone }) =>
  figuresAt && html`<p><small>${t('liveResults:updated', { time: moment(figuresAt, timeZone) })}</small></p>`;

const provisional = ({ t }, counted, total) =>
  html`<p><strong>${t('liveResults:provisionalNote')}</strong><br />${stationsLine(t, counted, total)}</p>`;

const votesOf = ({ number, percent }, { votes, share }) =>
  share !== null && html`${number(votes)}<br /><small>${percent(share)}</small>`;

function candidateOf({ t }, { name, party, isWinner }) {
  const elected = isWinner && html` · <b>${t('elections:race.elected')}</b>`;
  return html`<bdi>${name}</bdi>${elected}${party && html`<br /><small><bdi>${party}</bdi></small>`}`;
}

const candidateRow = (visit, result) =>
  html`<tr>
    <td>${candidateOf(visit, result)}</td>
    <td>${votesOf(visit, result)}</td>
  </tr>`;

const candidateRows = (visit, results) =>
  html`<tr>
      <th>${visit.t('elections:table.candidate')}</th>
      <th style="width:6.5rem">${visit.t('elections:table.votes')}</th>
    </tr>
    ${results.map((result) => candidateRow(visit, result))}`;

function countOf(visit, { results, stage, seats, turnout, majority, otherVotes, totalVotes }) {
  const { t, number, percent } = visit;
  const others = otherVotes
    ? [{ name: t('liveResults:unlisted'), votes: otherVotes, share: otherVotes / totalVotes }]
    : [];
  const fact = (label, value) =>
    html`<tr>
      <th>${label}</th>
      <td>${value}</td>
    </tr>`;
  return html`<table>
    ${candidateRows(visit, [...results, ...others])}
    ${stage !== 'provisional' && fact(t('elections:figures.turnout'), turnout === null ? t('elections:figures.notReported') : percent(turnout))}
    ${majority !== null && fact(t(seats > 1 ? 'elections:figures.lastSeat' : 'elections:figures.majority'), number(majority))}
  </table>`;
}

function ballotOf(visit, { results }) {
  if (!results.length) return visit.t('elections:ballot.none');
  return html`<h2>${visit.t('elections:ballot.title')}</h2>
    ${results.map((result) => html`<p>${candidateOf(visit, result)}</p>`)}`;
}

function correctionsOf({ t, longDay }, corrections) {
  const shown = corrections.slice(0, CORRECTIONS_SHOWN);
  const isCut =
    shown.length < corrections.length || shown.some(({ changes }) => changes.length > CHANGES_SHOWN);
  const entryOf = ({ createdAt, reason, changes }) =>
    html`<p>
      <b>${t('elections:corrections.on', { day: longDay(createdAt) })}</b><br /><bdi>${reason}</bdi>
      ${changes.slice(0, CHANGES_SHOWN).map((change) => html`<br /><small>${correctionLine(t, change)}</small>`)}
    </p>`;
  return [shown.map(entryOf), isCut && html`<p>${t('liveResults:moreCorrections')}</p>`];
}

/** One race, from `getResults`. */
export function raceTable(visit, race) {
  const { t } = visit;
  const { election, constituency, outcome } = race;
  const schedule = scheduleOf(visit, election, constituency);
  const isAwaited = outcome === 'awaited' && election.status === 'past';
  const verdict = !schedule && (isAwaited ? 'elections:standing.awaited' : OUTCOMES[outcome]);
  return html`${schedule}
    ${race.stage === 'provisional' ? provisional(visit, race.stationsCounted, race.stationCount) : strong(verdict && t(verdict))}
    <section>${race.totalVotes ? countOf(visit, race) : ballotOf(visit, race)}</section>
    ${correctionsOf(visit, race.corrections)}${updated(visit, race.figuresAt, election)}`;
}

function byParty(visit, { parties, seats }, most) {
  const { t, number } = visit;
  const isCounting = seats.leading > 0;
  const rowOf = (party) =>
    html`<tr>
      <td>
        <span aria-hidden="true" style="color:${party.colour}">●</span>
        <bdi>${party.id ? party.name : t('elections:noParty')}</bdi>
      </td>
      <td><b>${number(party.seats)}</b></td>
      ${isCounting && html`<td>${number(party.leading)}</td>`}
      <td style="white-space:nowrap">${votesOf(visit, party)}</td>
    </tr>`;
  return html`<table style="font-size:14px">
      <tr style="white-space:nowrap">
        <th>${t('elections:table.party')}</th>
        <th>${t('liveResults:won')}</th>
        ${isCounting && html`<th>${t('liveResults:leading')}</th>`}
        <th>${t('elections:table.votes')}</th>
      </tr>
      ${parties.slice(0, most).map(rowOf)}
    </table>
    ${parties.length > most && html`<small>${t('liveResults:moreParties', { count: parties.length - most })}</small>`}`;
}

const byRace = (visit, { latest }) =>
  latest.map(
    ({ id, name, top }) =>
      html`<h3 dir="auto"><a href="${visit.link(`/plain/constituencies/${id}`)}">${name}</a></h3>
        <table>
          ${candidateRows(visit, top)}
        </table>`,
  );

/** A whole election, from `getLiveResults`: by party, or its latest races where nobody stands for one. */
export function electionTable(visit, live, mostParties = PARTIES_SHOWN) {
  const { election, parties, seats, stations, figuresAt } = live;
  return html`${live.provisional && provisional(visit, stations.counted, stations.total)}
    <section>
      <h2>${visit.t('liveResults:declaredOf', { declared: seats.declared, count: seats.total })}</h2>
      ${parties.some(({ id }) => id) ? byParty(visit, live, mostParties) : byRace(visit, live)}
    </section>
    ${updated(visit, figuresAt, election)}`;
}

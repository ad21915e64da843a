import { getResults } from '../services/elections/results.js';
import { getLiveResults } from '../services/live-results/count.js';
import { html, page } from './html.js';
import { languageSwitcher } from './languages.js';
import { operatorNotice, plain, scheduleOf, sourceOf } from './plain-layout.js';
import { electionTable, raceTable } from './result-tables.js';

const PARTIES_FRAMED = 8;
const RELOAD_SECONDS = 60;

/** A result for another site's frame. Its links leave the frame, and it reloads itself until nothing is left to declare. */
async function embed(visit, { title, election, appPath, isSettled, body }) {
  return page({
    title,
    language: visit.language,
    head: html`<base
        target="_blank"
      />${!isSettled && html`<meta http-equiv="refresh" content="${RELOAD_SECONDS}" />`}`,
    body: html`<h1 dir="auto" style="margin-top:0">${title}</h1>
      ${body}
      <p><a href="${visit.link(appPath)}">${visit.t('liveResults:full')}</a></p>
      <small>${sourceOf(visit, election)}<br />${await operatorNotice(visit)}</small
      >${languageSwitcher(visit.req)}`,
  });
}

async function raceEmbed(visit) {
  const race = await visit.read(getResults);
  const { election, constituency, results } = race;
  return embed(visit, {
    title: constituency.name,
    election,
    appPath: `/constituencies/${constituency.id}`,
    isSettled: results.some(({ isWinner }) => isWinner),
    body: [html`<p dir="auto">${election.title}</p>`, raceTable(visit, race)],
  });
}

async function electionEmbed(visit) {
  const live = await visit.read(getLiveResults);
  const { election, seats, figuresAt } = live;
  return embed(visit, {
    title: election.title,
    election,
    appPath: `/live/${election.id}`,
    isSettled: Boolean(figuresAt) && seats.declared >= seats.total,
    body: [
      scheduleOf(visit, election),
      figuresAt ? electionTable(visit, live, PARTIES_FRAMED) : html`<p>${visit.t('liveResults:none')}</p>`,
    ],
  });
}

export const pages = {
  'GET /embed/constituencies/:constituencyId': plain(raceEmbed),
  'GET /embed/elections/:electionId': plain(electionEmbed),
};

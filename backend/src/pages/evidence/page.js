import { translator } from '../../platform/words.js';
import { html, page } from '../html.js';

const PRINT_STYLE = html`<style>
  figure {
    margin: 12px 0;
  }
  code {
    font-size: 12px;
  }
  @media print {
    body {
      --page: #fff;
      --card: #fff;
      --ink: #000;
      --soft: #333;
      --line: #999;
      font-size: 11pt;
    }
    section {
      padding: 0;
    }
    figure,
    table {
      break-inside: avoid;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    img {
      max-height: 20cm;
      border-radius: 0;
    }
  }
</style>`;

/** A row for each candidate and for spoilt ballots, and a column for each `[title, sheet]`. */
function figuresTable({ t }, { candidates }, columns) {
  const row = (name, figureOf) =>
    html`<tr>
      <th scope="row" dir="auto">${name}</th>
      ${columns.map(([, sheet]) => html`<td>${(sheet && figureOf(sheet)) ?? '–'}</td>`)}
    </tr>`;
  return html`<table>
    <tr>
      <td></td>
      ${columns.map(([title]) => html`<th scope="col">${title}</th>`)}
    </tr>
    ${candidates.map(({ id, name }) => row(name, (sheet) => sheet.votes[id]))}
    ${row(t('counts:spoiltBallots'), (sheet) => sheet.spoiltBallots)}
    ${row(t('counts:ballotsCast'), (sheet) => sheet.ballotsCast)}
  </table>`;
}

function differenceOf({ candidates, figures, official }) {
  if (!figures || !official) return null;
  const gap = (ours, theirs) =>
    ours == null || theirs == null ? null : `${theirs > ours ? '+' : ''}${theirs - ours}`;
  return {
    votes: Object.fromEntries(candidates.map(({ id }) => [id, gap(figures.votes[id], official.votes[id])])),
    spoiltBallots: gap(figures.spoiltBallots, official.spoiltBallots),
  };
}

function photoOf({ t, when, pictures }, { url, sha256, createdAt }) {
  const bytes = pictures.get(url);
  return html`<figure>
    ${bytes && html`<img alt="${t('counts:photo')}" src="data:image/jpeg;base64,${bytes.toString('base64')}" />`}
    <figcaption>
      <small>${t('counts:evidence.photo', { time: when(createdAt) })}</small> <code>${sha256}</code>
    </figcaption>
  </figure>`;
}

function versionOf(words, race, count) {
  const { t, when } = words;
  const nameOr = (name) => name ?? t('polling:people.unnamed');
  const faults = Object.entries(count.checks).filter(([, result]) => ['failed', 'flagged'].includes(result));
  const facts = [
    count.booth && t('counts:booth', { number: count.booth }),
    t(`counts:standings.${count.isDisputed ? 'disputed' : count.standing}`),
    t('polling:times', { written: when(count.writtenAt), received: when(count.createdAt) }),
    count.isEntered && t('counts:enteredBy', { name: nameOr(count.enteredByName) }),
    ...faults.map(([check, result]) => t(`counts:checks.${check}.${result}`)),
    ...count.decisions.map(
      ({ action, actorName, reason, createdAt }) =>
        html`${t(`counts:decided.${action}`, { name: nameOr(actorName), time: when(createdAt) })}
        ${reason && html`<q dir="auto">${reason}</q>`}`,
    ),
  ];
  return html`<section>
    <h3>${t('counts:versionBy', { number: count.version, name: nameOr(count.senderName) })}</h3>
    <ul>
      ${facts.filter(Boolean).map((fact) => html`<li>${fact}</li>`)}
    </ul>
    ${count.isOutside ? html`<p>${t('counts:review.sealed')}</p>` : figuresTable(words, race, [[t('counts:votes'), count]])}
    ${count.photos.map((photo) => photoOf(words, photo))}
  </section>`;
}

function raceOf(words, race, counts) {
  const { t, when } = words;
  const columns = [
    [t('polling:columns.team'), race.figures],
    [t('polling:columns.official'), race.official],
    [t('polling:columns.difference'), differenceOf(race)],
  ];
  return html`<section>
      <h2 dir="auto">${race.name}</h2>
      ${figuresTable(words, race, columns)}
      ${race.official && html`<p><small>${t('counts:evidence.official', { time: when(race.official.updatedAt) })}</small></p>`}
    </section>
    ${counts.filter(({ constituencyId }) => constituencyId === race.id).map((count) => versionOf(words, race, count))}`;
}

/** One file that holds everything, photos included, to print or to hand to a court. */
export function evidencePage({ station, team, election, pictures, madeAt }, language) {
  const t = translator(language);
  const clock = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: election.timeZone,
  });
  const words = { t, pictures, when: (time) => clock.format(new Date(time)) };
  const title = t('counts:evidence.title', { name: station.name });
  const place = [election.title, station.constituencyName, station.code, station.address].filter(Boolean);
  const body = html`${station.rehearsalId && html`<p class="notice">${t('polling:rehearsal.mark')}</p>`}
    <h1>${title}</h1>
    <p dir="auto">${place.join(' · ')}</p>
    <p>${t('counts:evidence.intro', { team: team.name, time: words.when(madeAt) })}</p>
    ${station.races.map((race) => raceOf(words, race, station.counts))}
    <p><small>${t('counts:evidence.hashes')}</small></p>`;
  return page({ title, language, head: PRINT_STYLE, body });
}

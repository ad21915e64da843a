import { id } from '@election-platform/contract/fields';
import { audienceOf } from '@election-platform/contract/survey-rules';
import { found } from '../platform/refusal.js';
import { publicResults } from '../services/surveys/results.js';
import { html, page } from './html.js';
import { languageSwitcher } from './languages.js';
import { plain } from './plain-layout.js';

function questionOf({ t, number, percent }, { kind, text, counts, mean }, counted) {
  const rowOf = ({ option, count }) =>
    html`<tr>
      <td><bdi>${option}</bdi></td>
      <td>${number(count)}</td>
      <td>${percent(count / counted)}</td>
    </tr>`;
  const table = html`<table>
    <tr>
      <th scope="col">${t(kind === 'text' ? 'surveys:results.word' : 'surveys:results.answer')}</th>
      <th scope="col">${t('surveys:results.people')}</th>
      <th scope="col">${t('reports:chart.share')}</th>
    </tr>
    ${counts.map(rowOf)}
  </table>`;
  return html`<section>
    <h2 dir="auto">${text}</h2>
    ${mean !== null && html`<p>${t('surveys:results.mean', { mean: number(mean.toFixed(1)) })}</p>`}
    ${kind === 'text' && html`<p>${t(counts.length ? 'surveys:results.words' : 'surveys:results.noWords')}</p>`}
    ${counts.length > 0 && table}
  </section>`;
}

function methodOf({ t, longDay, number }, survey) {
  const { opensAt, closesAt, status, responseCount, counted } = survey;
  const audience = audienceOf(t, survey).map(
    ({ label, value }) => html`<p>${label}: <bdi>${value}</bdi></p>`,
  );
  const counts = { counted: number(counted), total: number(responseCount) };
  return html`<section>
      <h2>${t('surveys:responses', { count: responseCount })}</h2>
      <p>${t('surveys:period', { from: longDay(opensAt), to: longDay(closesAt) })} (UTC)</p>
      ${status === 'open' && html`<p>${t('surveys:page.stillOpen')}</p>`}
      <p>${counted ? t('surveys:results.counted', counts) : t('surveys:results.hidden')}</p>
    </section>
    <section>
      <h2>${t('surveys:build.audience')}</h2>
      ${audience.length ? audience : html`<p>${t('surveys:details.everyone')}</p>`}
      <small>${t('surveys:page.audience')}</small>
    </section>`;
}

async function surveyPage(visit) {
  const { ctx, req, t, language } = visit;
  const survey = await publicResults(ctx, found(id.safeParse(req.params.surveyId).data));
  const body = html`<h1 dir="auto">${survey.title}</h1>
    <p>${t('surveys:askedBy', { name: survey.ownerName })}</p>
    <p class="notice">${t('surveys:page.selfSelected')}</p>
    ${methodOf(visit, survey)}
    ${survey.questions.map((question) => questionOf(visit, question, survey.counted))}`;
  return page({ title: survey.title, language, body: [languageSwitcher(visit.req), body] });
}

export const pages = { 'GET /plain/surveys/:surveyId': plain(surveyPage) };

import { calls } from '@election-platform/contract/calls';
import { id } from '@election-platform/contract/fields';
import { parseInput, refuse } from '../platform/refusal.js';
import { operatorOf } from '../services/admin/operator.js';
import { html, page } from './html.js';

const LONG_DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

export const longDay = (date) => LONG_DAY.format(new Date(date));

/** A page's path and query, checked as the call behind it would check them. */
export function inputOf(req, callName, limit) {
  const ids = Object.entries(req.params).filter(([name]) => name.endsWith('Id'));
  return {
    ...parseInput(calls[callName].input, { ...req.query, limit }),
    ...Object.fromEntries(
      ids.map(([name, value]) => [name, id.safeParse(value).data ?? refuse('not_found')]),
    ),
  };
}

export function sourceOf({ sourceName, sourceUrl }) {
  if (sourceUrl) return html`Source: <a href="${sourceUrl}" rel="noreferrer">${sourceName ?? sourceUrl}</a>.`;
  return sourceName ? html`Source: ${sourceName}.` : 'No source is named.';
}

export function scheduleOf(...records) {
  const changed = records.find(({ schedule }) => schedule !== 'scheduled');
  return changed && html`<p><strong>Voting is ${changed.schedule}.</strong></p>`;
}

export const searchForm = (action, label, q) =>
  html`<form action="${action}">
    <label>${label}<input name="q" value="${q}" maxlength="200" dir="auto" /></label>
    <button class="button">Search</button>
  </form>`;

export const nextLink = ({ nextCursor }, q) =>
  nextCursor &&
  html`<p>
    <a href="?${new URLSearchParams({ ...(q && { q }), cursor: nextCursor })}" rel="next">Next page</a>
  </p>`;

/** The frame of every text-only page of official data. `appPath` is the same thing in the app. */
export async function plainPage({ db }, { title, election, appPath, body }) {
  const { name, isAuthority } = await operatorOf(db.read);
  const standing = isAuthority ? 'the election authority' : 'not the election authority';
  return page({
    title,
    body: html`<p class="notice">
        ${name ? `Run by ${name}, ${standing}.` : 'Not the election authority.'} You cannot register or vote
        here.
      </p>
      <h1 dir="auto">${title}</h1>
      ${body}
      <footer>
        ${
          election &&
          html`<p><small>${sourceOf(election)}</small></p>
            <p><a href="/plain/elections/${election.id}" dir="auto">${election.title}</a></p>`
        }
        <p><a href="/plain">All elections</a> · <a href="${appPath}">Open in the app</a></p>
      </footer>`,
  });
}

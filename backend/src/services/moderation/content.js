import { sql } from 'kysely';
import { groupBy } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { viewOfAlert } from '../alerts/reading.js';

const NO_TEXT = sql`null`;
// The complaint on which this author's name is hidden, if the content sits on one.
const unsignedBy = (author) =>
  sql`case when complaints."hideName" = 1 and complaints."authorId" = ${sql.ref(author)} then complaints.id end`;

const complaint = (q) =>
  q
    .selectFrom('complaints')
    .select(['id as pageId', 'authorId', 'body as text', unsignedBy('complaints.authorId').as('unsignedId')]);

// A representative signs each response, even on an unsigned complaint of their own.
const responseWriter = sql`case when responses."signedName" is null then ${unsignedBy('responses.authorId')} end`;

const responseWords = sql`coalesce("passedTo" || ' ', '') || coalesce(reference || ' ', '') || text`;

const response = (q) =>
  q
    .selectFrom('responses')
    .innerJoin('complaints', 'complaints.id', 'responses.complaintId')
    .select([
      'complaintId as pageId',
      'responses.authorId',
      responseWords.as('text'),
      responseWriter.as('unsignedId'),
    ]);

const unsignedTestimony = sql`case when testimonies."hideName" = 1 then testimonies.id end`;

const testimony = (q) =>
  q
    .selectFrom('testimonies')
    .select(['complaintId as pageId', 'authorId', 'text', unsignedTestimony.as('unsignedId')]);

const photo = (q) =>
  q
    .selectFrom('media')
    .leftJoin('responses', 'responses.id', 'media.subjectId')
    .leftJoin('complaints', 'complaints.id', 'media.subjectId')
    .leftJoin('testimonies', 'testimonies.id', 'media.subjectId')
    .select(({ fn }) => [
      fn.coalesce('responses.complaintId', 'testimonies.complaintId', 'media.subjectId').as('pageId'),
      fn.coalesce(unsignedBy('media.ownerId'), unsignedTestimony).as('unsignedId'),
    ])
    .select(['ownerId as authorId', NO_TEXT.as('text')])
    .where('purpose', 'in', ['complaint', 'profile'])
    .where('subjectId', 'is not', null);

const profile = (q) =>
  q
    .selectFrom('profiles')
    .select(['id as pageId', 'userId as authorId', 'bio as text', NO_TEXT.as('unsignedId')]);

const gig = (q) =>
  q
    .selectFrom('gigs')
    .select(['id as pageId', 'posterId as authorId', 'task as text', NO_TEXT.as('unsignedId')]);

const survey = (q) =>
  q
    .selectFrom('surveys')
    .select(['id as pageId', 'ownerId as authorId', 'questions as text', NO_TEXT.as('unsignedId')])
    .where('publishedAt', 'is not', null);

// An official alert speaks for the service, so nothing done to one may name its sender.
const alertSender = sql`case when official = 0 then "senderId" end`;

const alert = (q) =>
  q
    .selectFrom('alerts')
    .select(['id as pageId', alertSender.as('authorId'), 'text', NO_TEXT.as('unsignedId')]);

const wordsOfQuestions = (json) =>
  JSON.parse(json)
    .map(({ text, options }) => [text, ...options].join(' · '))
    .join('\n');

/** The content that can be reported and hidden. Those with a `title` column have a page of their own. */
export const KINDS = {
  complaint: { table: 'complaints', query: complaint, title: 'title' },
  response: { table: 'responses', query: response },
  testimony: { table: 'testimonies', query: testimony },
  photo: { table: 'media', query: photo },
  profile: { table: 'profiles', query: profile, title: 'name' },
  gig: { table: 'gigs', query: gig, title: 'area' },
  survey: { table: 'surveys', query: survey, title: 'title', readText: wordsOfQuestions },
  alert: { table: 'alerts', query: alert, checkReader: viewOfAlert },
};

/** `{ id, kind, pageId, authorId, unsignedId, text, hiddenAt }` by id, for those `{ id, kind }` that still exist. */
export async function contentsOf(q, subjects) {
  const contents = new Map();
  for (const [kind, ofKind] of groupBy(subjects, 'kind')) {
    const { table, query, readText = (text) => text } = KINDS[kind];
    const ids = ofKind.map(({ id }) => id);
    const rows = await query(q)
      .select([`${table}.id`, `${table}.hiddenAt`])
      .where(`${table}.id`, 'in', ids)
      .execute();
    for (const row of rows) contents.set(row.id, { ...row, kind, text: readText(row.text) });
  }
  return contents;
}

/** `findContent` for a user or a visitor, who finds only what they can read. */
export async function findReadable(q, user, content) {
  await KINDS[content.kind].checkReader?.(q, found(user), content.subjectId);
  return findContent(q, content);
}

export async function findContent(q, { kind, subjectId }) {
  return found((await contentsOf(q, [{ kind, id: subjectId }])).get(subjectId));
}

/** Gives a function from each case to the page on which it shows, or null if that has gone. */
export async function pagesOf(q, cases) {
  const ids = cases.map(({ pageId }) => pageId);
  const pages = new Map();
  for (const [kind, { table, title }] of Object.entries(KINDS).filter(([, each]) => each.title)) {
    const rows = await q
      .selectFrom(table)
      .select(['id', `${title} as title`])
      .where('id', 'in', ids)
      .execute();
    for (const row of rows) pages.set(row.id, { kind, ...row });
  }
  return ({ pageId }) => pages.get(pageId) ?? null;
}

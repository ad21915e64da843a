import { sql } from 'kysely';
import { CATEGORIES } from '@election-platform/contract/complaint-rules';
import { DAY, HOUR } from '@election-platform/contract/limits';
import { isoTime } from '../../db/rows.js';
import { csvFile, headersFor } from '../../platform/csv-export.js';
import { entriesBy, shownIn } from './items.js';
import { countsOf, filtered, selectionOf } from './list.js';
import { median } from '../../platform/median.js';
import { openInbox } from './offices.js';

const WEEKS = 12;
const MOST_PLACES = 200;

/** The Monday on which the chart starts, in days since 1970, which began on a Thursday. */
function firstDayOf(now) {
  const today = Math.floor(now / DAY);
  return today - ((today + 3) % 7) - (WEEKS - 1) * 7;
}

async function weeksOf(q, areaIds, firstDay) {
  const day = sql`"createdAt" / ${sql.lit(DAY)}`;
  const complaints = await shownIn(q, areaIds)
    .select([day.as('day'), 'category', sql`count(*)`.as('count')])
    .where('createdAt', '>=', firstDay * DAY)
    .groupBy([day, 'category'])
    .execute();
  const supports = await shownIn(q, areaIds)
    .innerJoin('supportDays', 'supportDays.complaintId', 'complaints.id')
    .select(['day', 'complaints.category', sql`sum("supportDays"."supportCount")`.as('count')])
    .where('supportDays.areaId', 'in', areaIds)
    .where('day', '>=', firstDay)
    .groupBy(['day', 'complaints.category'])
    .execute();

  function tally(rows, start) {
    const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
    for (const row of rows) if (row.day >= start && row.day < start + 7) counts[row.category] += row.count;
    return counts;
  }
  return Array.from({ length: WEEKS }, (_, week) => firstDay + week * 7).map((start) => ({
    start: isoTime(start * DAY).slice(0, 10),
    complaints: tally(complaints, start),
    supports: tally(supports, start),
  }));
}

async function firstResponseOf(q, { office, areaIds }, firstDay) {
  const first = entriesBy(q, office.profileId).select((eb) => eb.fn.min('responses.createdAt').as('at'));
  const rows = await shownIn(q, areaIds)
    .select(['createdAt', first.as('respondedAt')])
    .where('createdAt', '>=', firstDay * DAY)
    .execute();
  const hours = rows.filter((row) => row.respondedAt).map((row) => (row.respondedAt - row.createdAt) / HOUR);
  return { filed: rows.length, responded: hours.length, medianHours: median(hours) };
}

export async function getInboxDashboard({ db: { read: q }, clock }, user, input) {
  const now = clock.now();
  const inbox = await openInbox(q, user, input);
  const unclosed = await selectionOf(q, user, inbox, { status: 'unclosed', tab: 'petitions' }, now);
  const [counts, firstResponse, weeks, places] = await Promise.all([
    countsOf(q, unclosed),
    firstResponseOf(q, inbox, firstDayOf(now)),
    weeksOf(q, inbox.areaIds, firstDayOf(now)),
    filtered(q, unclosed)
      .select(['id', 'title', 'category', 'supportCount', 'lat', 'lng'])
      .where('lat', 'is not', null)
      .orderBy('supportCount', 'desc')
      .limit(MOST_PLACES)
      .execute(),
  ]);
  return { ...inbox.header, counts, firstResponse, weeks, places };
}

export async function exportInboxTrend({ db, clock }, user, input, req) {
  const { areaIds } = await openInbox(db.read, user, input);
  const weeks = await weeksOf(db.read, areaIds, firstDayOf(clock.now()));
  const rows = weeks.flatMap(({ start, complaints, supports }) =>
    CATEGORIES.map((category) => ({
      start,
      category,
      complaints: complaints[category],
      supports: supports[category],
    })),
  );
  const columns = headersFor(req, 'inbox:columns', ['start', 'category', 'complaints', 'supports']);
  return csvFile('complaints-by-week.csv', columns, rows);
}

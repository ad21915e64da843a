import ical from 'ical-generator';
import { DateTime } from 'luxon';
import { languageOf, translator } from '../../platform/words.js';
import { electionRow } from '../elections/views.js';
import { inLanguage } from '../reader-language/replies.js';
import { datesOf, getKeyDates } from './key-dates.js';

const STATUSES = { scheduled: 'CONFIRMED', postponed: 'TENTATIVE', cancelled: 'CANCELLED' };

/** Gives each event's SEQUENCE, which rises with an edit to it or to its election's title, day, zone or schedule. */
async function sequencesOf(q, electionId) {
  const { revision } = await electionRow(q, electionId);
  const dates = await datesOf(q, electionId).select(['id', 'revision']).execute();
  return (eventId) => revision + (dates.find(({ id }) => id === eventId)?.revision ?? 0);
}

/** Events keep their ids, so that a calendar which takes the file again moves them instead of adding twins. */
export async function downloadCalendar(ctx, _visitor, { electionId, reminders }, req) {
  const language = languageOf(req);
  const t = translator(language);
  // Read first, so that an edit made meanwhile never lends its number to the dates before it.
  const sequenceOf = await sequencesOf(ctx.db.read, electionId);
  const dates = await getKeyDates(ctx, null, { electionId });
  const { election, items } = await inLanguage(ctx, 'getKeyDates', dates, language);
  const calendar = ical({
    // The library escapes an event's texts, but writes the calendar's name as it is given.
    name: election.title.replace(/\s+/g, ' '),
    prodId: { company: 'election-platform', product: 'key-dates' },
  });
  for (const item of items) {
    const start = DateTime.fromISO(item.time ? item.endsAt : item.date, { zone: 'utc' });
    const remind = reminders && election.schedule === 'scheduled';
    const names = { title: item.title ?? t('guides:dates.electionDay'), election: election.title };
    calendar.createEvent({
      id: item.id,
      sequence: sequenceOf(item.id),
      stamp: new Date(ctx.clock.now()),
      start,
      // RFC 5545: an end must be later than its start (3.8.2.2), and a timed event without one is an instant (3.6.1).
      end: item.time ? null : start.plus({ days: 1 }),
      allDay: !item.time,
      summary: t(`guides:calendar.${election.schedule}`, names),
      description: item.note,
      status: STATUSES[election.schedule],
      alarms: remind ? [{ type: 'display', trigger: new Date(item.remindAt) }] : [],
    });
  }
  return { name: `key-dates-${election.date}.ics`, body: calendar.toString() };
}

import ical from 'ical-generator';
import { DateTime } from 'luxon';
import { getKeyDates } from './key-dates.js';

const STATUSES = { scheduled: 'CONFIRMED', postponed: 'TENTATIVE', cancelled: 'CANCELLED' };

/** Events keep their ids, so that a calendar which takes the file again moves them instead of adding twins. */
export async function downloadCalendar(ctx, _visitor, { electionId, reminders }) {
  const { election, items } = await getKeyDates(ctx, null, { electionId });
  const calendar = ical({
    // The library escapes an event's texts, but writes the calendar's name as it is given.
    name: election.title.replace(/\s+/g, ' '),
    prodId: { company: 'election-platform', product: 'key-dates' },
  });
  const title =
    election.schedule === 'scheduled' ? election.title : `${election.title} (${election.schedule})`;
  for (const item of items) {
    const start = DateTime.fromISO(item.time ? item.endsAt : item.date, { zone: 'utc' });
    const remind = reminders && election.schedule !== 'cancelled';
    calendar.createEvent({
      id: item.id,
      stamp: new Date(ctx.clock.now()),
      start,
      end: item.time ? start : start.plus({ days: 1 }),
      allDay: !item.time,
      summary: `${item.title ?? 'Election day'}: ${title}`,
      description: item.note,
      status: STATUSES[election.schedule],
      alarms: remind ? [{ type: 'display', trigger: new Date(item.remindAt) }] : [],
    });
  }
  return { name: `key-dates-${election.date}.ics`, body: calendar.toString() };
}

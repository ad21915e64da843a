import { AppState } from 'react-native';
import { api } from '@/lib/api';
import { reportCrash } from '@/lib/crash';
import { reminders } from './reminders';

/** The key dates that can still be reminded of. */
export const dueDates = ({ election, items }, now) =>
  election.schedule !== 'scheduled' ? [] : items.filter(({ remindAt }) => Date.parse(remindAt) > now);

async function follow(electionId) {
  try {
    const dates = await api.getKeyDates({ electionId });
    await reminders.set(dates.election, dueDates(dates, Date.now()));
  } catch (error) {
    // Without a signal the reminders stay as they are.
    if (error.status === 404) await reminders.set({ id: electionId }, []);
  }
}

/** Dates can move, so reminders catch up whenever the app is opened. Gives the function that stops it. */
export function followKeyDates() {
  if (!reminders) return undefined;
  const followAll = () =>
    reminders
      .electionIds()
      .then((ids) => Promise.all(ids.map(follow)))
      .catch(reportCrash);
  followAll();
  const listener = AppState.addEventListener('change', (state) => state === 'active' && followAll());
  return () => listener.remove();
}

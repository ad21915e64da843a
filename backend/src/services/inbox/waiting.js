import { countsOf, selectionOf } from './list.js';
import { officesOf } from './offices.js';

/** How many open petitions a candidate has not yet handled. */
export async function waitingPetitions({ db: { read: q }, clock }, user) {
  const [office] = user?.roles.includes('candidate') ? await officesOf(q, user) : [];
  if (!office) return 0;
  const inbox = { office, areaIds: office.areas.map(({ id }) => id) };
  const selection = await selectionOf(q, user, inbox, { status: 'unclosed', tab: 'petitions' }, clock.now());
  return (await countsOf(q, selection)).unhandled;
}

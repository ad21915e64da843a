import { DAY } from '@election-platform/contract/limits';
import { boundariesFile, newElection, square } from './imports.js';

export const dayIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

const SEATS = boundariesFile(
  [{ code: 'W', name: 'Westfield' }, square(10, 10)],
  [{ code: 'E', name: 'Eastmoor' }, square(11, 10)],
);
const STATIONS = `name,address,constituency,lat,lng,booths,opens,closes,accessibility
Mill School,1 Mill Lane,W,10.5,10.5,4,07:00,22:00,Step-free
Border Hall,9 Edge Road,E,10.5,11.01,2,07:00,22:00,`;
const ballot = (votes = []) => `constituency,name,party,votes
W,Zofia Pell,River Party,${votes[0] ?? ''}
W,Amara Joss,Hill Party,${votes[1] ?? ''}`;

export const partOf = (topic, body) => ({
  topic,
  body,
  sourceName: 'Electoral Office',
  checkedOn: '2020-01-01',
});

/** Two neighbouring constituencies with two counted elections, and a coming one that has stations and a guide. */
export async function votingCountry(server) {
  const admin = await server.admin();
  let sameAreasAs;
  async function election(title, date, votes) {
    const made = await newElection(server, admin, { title, date, sameAreasAs });
    sameAreasAs ??= made.id;
    await made.load('constituencies', SEATS);
    await made.load('results', ballot(votes), votes && { winners: 'most-votes' });
    return made;
  }
  await election('First election', '2016-05-01', [400, 600]);
  const past = await election('Second election', '2020-05-01', [700, 300]);
  const coming = await election('Coming election', dayIn(30));
  await coming.load('stations', STATIONS);
  const electionId = coming.id;
  await admin.publishGuidePart({
    electionId,
    ...partOf('eligibility', 'Citizens aged 18 or over may vote.'),
  });
  await admin.publishGuidePart({ electionId, ...partOf('checklist', '- Photo ID\n- Poll card') });
  await admin.addKeyDate({ electionId, title: 'Last day to register', date: dayIn(10), time: '17:00' });
  return { admin, past, coming, electionId, west: await coming.constituency('Westfield') };
}

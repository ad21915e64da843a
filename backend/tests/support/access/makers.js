import { randomUUID } from 'node:crypto';
import { samplePhoto } from '../fixtures.js';
import { surveyInput } from '../surveys.js';

export const unique = () => randomUUID().slice(0, 8);
export const newEmail = () => `${unique()}@example.org`;
export const REASON = { reason: 'A reason for the record' };
export const ELECTION = {
  title: 'Assembly election',
  level: 'national',
  date: '2090-05-01',
  timeZone: 'UTC',
};
export const KEY_DATE = { title: 'Registration closes', date: '2090-04-01', time: '17:00' };
export const GIG = { area: 'Riverside', task: 'Watch the count', fee: '25.50', currency: 'USD', slots: 100 };
export const GUIDE_PART = {
  topic: 'ballot',
  body: 'Mark one box.',
  sourceName: 'The authority',
  checkedOn: '2020-01-01',
};
export const PHOTO = await samplePhoto({ width: 8, height: 8 });

export const upload = async (client, purpose) => (await client.uploadMedia({ purpose, file: PHOTO })).url;
export const mediaIdOf = (url) => url.split('/').pop();

/** Each maker adds a record for its rightful owner, and gives the input that names it in a call. */
export function makersFor({ server, cast, team, area, typed, feedSite }) {
  const { admin, author, candidate, freelancer, lead, observer, worker } = cast;
  const { teamId } = team;
  const constituencyId = area.id;
  const named = async (key, pending) => ({ [key]: (await pending).id });
  const make = {
    person: () => server.person({ area, phone: null }),
    election: (fields) => named('electionId', admin.createElection({ ...ELECTION, ...fields })),
    constituency: async (election) =>
      named(
        'constituencyId',
        admin.addConstituency({ ...(election ?? (await make.election())), code: unique(), name: 'Hilltop' }),
      ),
    station: async () =>
      named('stationId', admin.addStation({ ...(await make.constituency()), name: 'Hall' })),
    keyDate: async () => named('keyDateId', admin.addKeyDate({ ...(await make.election()), ...KEY_DATE })),
    profile: () => named('profileId', admin.createProfile({ name: 'Imported Politician' })),
    feedUrl: () => `${feedSite.url}/feeds/${unique()}`,
    newsSource: () => named('sourceId', admin.addNewsSource({ name: 'Gazette', feedUrl: make.feedUrl() })),
    roleRequest: async () => named('requestId', (await make.person()).requestRole({ role: 'candidate' })),
    complaintFields: () => ({
      title: typed('Burst water main'),
      body: typed('Water runs down the road.'),
      place: typed('Mill Lane'),
      category: 'water',
      constituencyId,
      lat: 0.5,
      lng: 0.5,
    }),
    complaint: (fields) =>
      named('complaintId', author.createComplaint({ ...make.complaintFields(), hideName: true, ...fields })),
    async resolvedComplaint() {
      const complaint = await make.complaint();
      await freelancer.supportComplaint(complaint);
      await candidate.respondToPetition({ ...complaint, action: 'resolve', text: 'It is mended.' });
      return complaint;
    },
    async seat() {
      const { memberId, joinCode } = await team.invite({ under: lead, name: 'Private invitee' });
      return { teamId, memberId, code: joinCode };
    },
    async task() {
      const task = { title: typed('Private task'), instructions: typed('Knock'), area: typed('North ward') };
      const { firstTaskId } = await lead.assignTasks({ teamId, ...task, assigneeIds: [worker.memberId] });
      return { taskId: firstTaskId };
    },
    report: (fields) =>
      named(
        'reportId',
        worker.createReport({ teamId, type: 'status', text: typed('Private report'), ...fields }),
      ),
    gig: () => named('gigId', observer.createGig(GIG)),
    async application() {
      const gig = await make.gig();
      await freelancer.applyForGig(gig);
      return { ...gig, userId: freelancer.id };
    },
    draftSurvey: (title = 'Private draft survey') =>
      named('surveyId', candidate.createSurvey(surveyInput(server, { title }))),
    async survey() {
      const survey = await make.draftSurvey('Getting around');
      await candidate.publishSurvey(survey);
      return survey;
    },
    voterFields: () => ({ name: typed('Private voter'), serialNo: unique(), constituencyId, tags: ['keen'] }),
    voter: () => named('voterId', candidate.addVoter(make.voterFields())),
  };
  return make;
}

/** An input that joins a new record of this kind to some fields. */
export const onNew = (kind, fields) => async (scene) => ({ ...(await scene.make[kind]()), ...fields });

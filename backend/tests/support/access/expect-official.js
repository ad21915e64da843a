import { randomUUID } from 'node:crypto';
import { ELECTION, GUIDE_PART, KEY_DATE, onNew, REASON, unique } from './makers.js';
import { ADMIN, each, EVERYONE, SURVEYORS } from './readers.js';

const POINT = { lat: 0.5, lng: 0.5 };
const FIGURES = { name: 'Hilltop', registeredVoters: 100, ballotsCast: 50, seats: 1 };
const STATION = { name: 'Town hall', ...POINT, booths: 2, opens: '08:00', closes: '18:00' };
const FILE = { kind: 'constituencies', file: 'code,name\nH1,Hilltop\n' };
const PROFILE = { bio: 'A teacher.', experience: [{ role: 'Councillor', from: 2010, to: 2014 }] };

/** Two elections with a constituency each, the second named as `field`. */
const twoElections =
  (field) =>
  async ({ make }) => {
    const [first, second] = [await make.election(), await make.election()];
    for (const election of [first, second]) await make.constituency(election);
    return { ...first, [field]: second.electionId };
  };

const guideAfter =
  (step) =>
  async ({ make }, me) => {
    const part = { ...(await make.election()), ...GUIDE_PART };
    await me[step](part);
    return part;
  };

export const expected = {
  ...each(
    EVERYONE,
    'getOperator listAreas listElections getElection listConstituencies getResults getMapStart',
  ),
  ...each(EVERYONE, 'listStations getStation getStationPins getBoundary getOverview getGuide getKeyDates'),
  ...each(EVERYONE, 'downloadResults downloadStations downloadBoundaries getElectionDay'),
  ...each(
    EVERYONE,
    'listProfiles getProfile compareCandidates listParties getParty getNews listArticles getArticle',
  ),
  downloadCalendar: [EVERYONE, { reminders: true }],
  locateConstituency: [EVERYONE, POINT],
  listNearestStations: [EVERYONE, POINT],
  lookAround: [EVERYONE, POINT],
  getMyProfile: [[...SURVEYORS, ...ADMIN]],
  saveMyProfile: [[...SURVEYORS, ...ADMIN], PROFILE],

  ...each(ADMIN, 'getElectionSetup getContest getGuideEditor listNewsSources'),
  saveOperator: [ADMIN, { name: 'Civic Trust' }],
  createElection: [ADMIN, ELECTION],
  updateElection: [ADMIN, onNew('election', ELECTION)],
  deleteElection: [ADMIN, onNew('election', REASON)],
  copyConstituencies: [ADMIN, ({ make, ids }) => make.election({ sameAreasAs: ids.electionId })],
  linkElections: [ADMIN, twoElections('sameAreasAs')],
  redrawAreas: [ADMIN, twoElections('replaces')],
  addConstituency: [ADMIN, onNew('election', { code: 'H1', ...FIGURES })],
  updateConstituency: [ADMIN, onNew('constituency', FIGURES)],
  saveBallot: [ADMIN, onNew('constituency', { results: [{ name: 'Ada', party: 'Hill Party', votes: 5 }] })],
  deleteConstituency: [ADMIN, onNew('constituency', REASON)],
  addStation: [ADMIN, onNew('constituency', STATION)],
  updateStation: [ADMIN, onNew('station', STATION)],
  deleteStation: [ADMIN, onNew('station')],
  importFile: [
    ADMIN,
    onNew('election', { ...FILE, options: { columns: { name: 'name' }, set: { seats: 1 } } }),
  ],
  inspectImport: [ADMIN, onNew('election', FILE)],
  getImportProgress: [ADMIN, { importId: randomUUID() }],

  saveGuideDraft: [ADMIN, onNew('election', GUIDE_PART)],
  publishGuidePart: [ADMIN, onNew('election', GUIDE_PART)],
  discardGuideDraft: [ADMIN, guideAfter('saveGuideDraft')],
  withdrawGuidePart: [ADMIN, guideAfter('publishGuidePart')],
  copyGuide: [
    ADMIN,
    async ({ make, ids }) => ({ ...(await make.election()), fromElectionId: ids.electionId }),
  ],
  addKeyDate: [ADMIN, onNew('election', KEY_DATE)],
  updateKeyDate: [ADMIN, onNew('keyDate', KEY_DATE)],
  deleteKeyDate: [ADMIN, onNew('keyDate')],

  createProfile: [ADMIN, { name: 'Imported Politician', ...PROFILE }],
  updateProfile: [ADMIN, onNew('profile', PROFILE)],
  deleteProfile: [ADMIN, onNew('profile', REASON)],
  addCandidacy: [ADMIN, async ({ make }) => ({ ...(await make.profile()), ...(await make.constituency()) })],
  endCandidacy: [
    ADMIN,
    async ({ make }, me) => {
      const { candidacies } = await me.addCandidacy({
        ...(await make.profile()),
        ...(await make.constituency()),
      });
      return { candidacyId: candidacies[0].id };
    },
  ],
  createParty: [ADMIN, () => ({ name: `Party ${unique()}` })],
  updateParty: [ADMIN, { bio: 'Founded by the river.' }],
  deleteParty: [
    ADMIN,
    async (_world, me) => ({ partyId: (await me.createParty({ name: `Party ${unique()}` })).id, ...REASON }),
  ],
  addNewsSource: [ADMIN, ({ make }) => ({ name: 'Courier', feedUrl: make.feedUrl() })],
  updateNewsSource: [ADMIN, onNew('newsSource', { paused: true })],
  removeNewsSource: [ADMIN, onNew('newsSource')],
};

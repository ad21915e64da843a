import { publishedSurvey, surveyInput } from '../surveys.js';
import { GIG, onNew, unique } from './makers.js';
import { ABOVE_WORKER, ACTIVE, each, except, OFFICE, POSTERS, SIGNED_IN, SURVEYORS } from './readers.js';

const CANDIDATE = ['candidate'];
const OBSERVER = ['observer'];
const leadsBranch = ({ cast }) => ({ targetKind: 'subtree', targetId: cast.lead.memberId });
const candidatesList = ({ cast }) => ({ ownerId: cast.candidate.id });

export const expected = {
  ...each(SIGNED_IN, 'listAlertTargets listSentAlerts listEligibleSurveys getSurvey listGigs getGig'),
  previewAlert: [ABOVE_WORKER, leadsBranch],
  sendAlert: [ABOVE_WORKER, (scene) => ({ ...leadsBranch(scene), text: 'Meet at noon' })],
  getAlert: [['candidate', 'lead', 'worker']],
  muteSender: [['lead', 'worker'], {}, { refusal: 409 }],
  unmuteSender: [SIGNED_IN, ({ cast }) => ({ senderId: cast.candidate.id })],

  ...each(SURVEYORS, 'listMySurveys getSurveyTrend'),
  createSurvey: [
    SURVEYORS,
    ({ server }) => surveyInput(server, { target: { ageMin: 18, themes: ['health'] } }),
  ],
  updateSurvey: [CANDIDATE, onNew('draftSurvey', { title: 'Private draft survey, again' })],
  deleteSurvey: [CANDIDATE, onNew('draftSurvey')],
  publishSurvey: [CANDIDATE, ({ make }) => make.draftSurvey('Ready to go')],
  answerSurvey: [ACTIVE, onNew('survey', { answers: { buses: 'Yes' } })],
  closeSurvey: [CANDIDATE, onNew('survey')],
  setSurveyPage: [CANDIDATE, onNew('survey', { isPublic: true })],
  exportSurveyResults: [CANDIDATE],
  getSurveyResults: [CANDIDATE, { by: 'gender' }],

  createGig: [POSTERS, GIG],
  closeGig: [OBSERVER, onNew('gig')],
  applyForGig: [except(ACTIVE, 'observer'), onNew('gig')],
  listGigApplications: [OBSERVER],
  acceptGigApplication: [OBSERVER, onNew('application')],
  declineGigApplication: [OBSERVER, onNew('application')],
  updateGig: [OBSERVER, onNew('gig', { fee: '30' })],
  acceptGigApplications: [
    OBSERVER,
    async ({ make }) => {
      const { gigId, userId } = await make.application();
      return { gigId, userIds: [userId] };
    },
  ],
  releaseGigWorker: [
    OBSERVER,
    async ({ make, cast }) => {
      const application = await make.application();
      await cast.observer.acceptGigApplication(application);
      return application;
    },
  ],
  withdrawFromGig: [['freelancer'], onNew('application')],
  listGigReports: [[...OBSERVER, 'freelancer']],

  listVoters: [OFFICE, candidatesList],
  addVoter: [OFFICE, (scene) => ({ ...candidatesList(scene), ...scene.make.voterFields() })],
  updateVoter: [OFFICE, { contactStatus: 'contacted' }],
  deleteVoter: [OFFICE, onNew('voter')],
  importVoters: [
    OFFICE,
    (scene) => ({
      ...candidatesList(scene),
      file: `name,serialNo,constituencyCode\nPrivate voter,${unique()},R1\n`,
    }),
  ],
};

/** A survey with figures to show, on a public page. */
export async function addToScene({ server, cast: { candidate }, typed }) {
  const options = [typed('Yes'), typed('No')];
  const { id: surveyId } = await publishedSurvey(server, candidate, {
    title: typed('Getting around'),
    questions: [{ id: 'buses', kind: 'single', text: typed('Are buses on time?'), options }],
  });
  for (const person of await server.people(5))
    await person.answerSurvey({ surveyId, answers: { buses: options[0] } });
  await candidate.closeSurvey({ surveyId });
  await candidate.setSurveyPage({ surveyId, isPublic: true });
  return { surveyId };
}

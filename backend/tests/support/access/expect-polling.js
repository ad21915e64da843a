import { upload } from './makers.js';
import { ABOVE_WORKER, each, MANAGERS, SIGNED_IN, TEAM, WORKERS_CHAIN } from './readers.js';

const CHECKLIST = {
  stage: 'opening',
  title: 'Opening',
  questions: [{ id: 'notes', kind: 'text', text: 'Notes' }],
};

/** The worker is posted to the scene's station, and has sent everything from it. The others report from a second. */
export async function addToScene({ cast: { admin, candidate, lead, worker }, ids, make, typed }) {
  const { teamId, stationId, constituencyId } = ids;
  const at = { teamId, stationId };
  const [{ id: resultId }] = (await admin.getResults({ constituencyId })).results;
  const { id: checklistId } = await candidate.createChecklist({ teamId, ...CHECKLIST });
  await lead.postMember({ ...at, memberId: worker.memberId });
  await worker.reportArrival({ ...at, lat: 0.5, lng: 0.5 });
  await worker.answerChecklist({
    ...at,
    checklistId,
    answers: { notes: typed('Private report') },
    problems: ['notes'],
  });
  const count = await worker.sendCount({
    ...at,
    votes: { [resultId]: 9 },
    photoUrls: [await upload(worker, 'report')],
  });

  const election = await make.election();
  const race = await make.constituency(election);
  const { results } = await admin.saveBallot({ ...race, results: [{ name: 'Only Name' }] });
  const second = await admin.addStation({ ...race, name: 'Hall' });
  await candidate.saveDeployment({ teamId, ...election });
  const elsewhere = { ...election, stationId: second.id, votes: { [results[0].id]: 4 } };
  return { checklistId, countId: count.id, elsewhere };
}

const elsewhere =
  (fields) =>
  ({ ids }) => ({ stationId: ids.elsewhere.stationId, ...fields });

async function newDeployment({ cast, ids, make }) {
  const election = await make.election();
  await cast.admin.addStation({ ...(await make.constituency(election)), name: 'Hall' });
  await cast.candidate.saveDeployment({ teamId: ids.teamId, ...election });
  return election;
}

export const expected = {
  listDuties: [SIGNED_IN],
  ...each(TEAM, 'listDeployments searchTeamStations listChecklists'),
  ...each(MANAGERS, 'saveDeployment startRehearsal addStarterChecklists'),
  ...each(ABOVE_WORKER, 'remindStation settleProblem'),
  // By the time of the reads every member has invited someone, and so leads a branch.
  ...each(TEAM, 'getBoard getBoardPins getChecklistFigures getCountTotals listCountDifferences'),
  ...each(WORKERS_CHAIN, 'getStationWork getCountEvidence'),
  listBoardGroups: [TEAM, { by: 'branch' }],
  exportPolling: [TEAM, { table: 'answers' }],
  listRehearsers: [
    TEAM,
    ({ cast, ids: { teamId, electionId } }) =>
      cast.candidate.startRehearsal({ teamId, electionId }).then(() => ({})),
  ],
  clearRehearsal: [MANAGERS, newDeployment],
  deleteDeployment: [MANAGERS, newDeployment],
  drawSample: [MANAGERS, async (scene) => ({ ...(await newDeployment(scene)), size: 1 })],
  postMember: [
    ABOVE_WORKER,
    ({ cast, ids }) => ({ memberId: cast.worker.memberId, stationId: ids.stationId }),
  ],
  withdrawPosting: [ABOVE_WORKER, (scene) => elsewhere({ memberId: scene.cast.worker.memberId })(scene)],

  createChecklist: [MANAGERS, CHECKLIST],
  updateChecklist: [MANAGERS, CHECKLIST],
  deleteChecklist: [MANAGERS],
  answerChecklist: [TEAM, elsewhere({ answers: { notes: 'Calm' } })],
  reportArrival: [TEAM, elsewhere()],
  reportTurnout: [TEAM, elsewhere({ voters: 3 })],
  sendCount: [TEAM, (scene) => elsewhere({ votes: scene.ids.elsewhere.votes })(scene)],
  addCountPhotos: [
    ['worker'],
    async (
      {
        cast,
        ids: {
          teamId,
          elsewhere: { stationId, votes },
        },
      },
      me,
    ) => ({
      countId: (await cast.worker.sendCount({ teamId, stationId, votes })).id,
      photoUrls: [await upload(me, 'report')],
    }),
  ],
  decideCount: [ABOVE_WORKER, { action: 'accept', reason: 'Private comment' }],
};

import { OFFICE } from './readers.js';

const CANDIDATE = ['candidate'];
const inCandidatesList =
  (input) =>
  ({ cast }) => ({ ownerId: cast.candidate.id, ...input });

export const expected = {
  countVoters: [OFFICE, inCandidatesList()],
  listVoterGroups: [OFFICE, inCandidatesList({ by: 'tag' })],
  exportVoters: [CANDIDATE, inCandidatesList()],
  updateVoters: [OFFICE, inCandidatesList({ matching: { tag: 'keen' }, addTag: 'seen' })],
  deleteVoters: [
    CANDIDATE,
    async (scene) => inCandidatesList({ voterIds: [(await scene.make.voter()).voterId] })(scene),
  ],
  listVoterAccess: [['candidate', 'rival']],
  setVoterAccess: [CANDIDATE, ({ cast }) => ({ memberId: cast.aide.memberId, opens: 'whole' })],
};

import { refuse } from '../../platform/refusal.js';
import { languageOf, translator } from '../../platform/words.js';
import { constituencyRow } from '../elections/views.js';
import { contestOf, putContest, readContests } from './ballots.js';
import { writeChanges } from './changes.js';
import { electionToEdit, recordChange } from './elections.js';
import { contestProblems } from './figures.js';
import { refuseOutsideScope } from './scope.js';
import { inheritBoundaries, loadWorkspace } from './workspace.js';

export async function workspaceToEdit(tx, req, { electionId, areaId }) {
  const t = translator(languageOf(req));
  return loadWorkspace(tx, await electionToEdit(tx, electionId), { now: tx.now, t, areaId });
}

/** Locks one race for an edit by hand. `lines` name the parties that the edit will use. */
export async function openContest(tx, user, req, constituencyId, lines) {
  const row = await constituencyRow(tx, constituencyId);
  await refuseOutsideScope(tx, user, row);
  const workspace = await workspaceToEdit(tx, req, row);
  const ballots = await readContests(tx, workspace, lines);
  const before = contestOf(ballots, workspace.constituencies.get(constituencyId) ?? refuse('not_found'));
  return { workspace, ballots, before };
}

export function refuseProblems(problems) {
  if (problems.length) refuse('impossible_figures', { values: { problems: problems.join(' ') } });
}

/** An edit by hand keeps the rules of an import, and needs a reason for a correction. */
export async function saveContest(tx, user, { workspace, ballots, before }, edit) {
  const { after, reason, action = 'constituency.edited' } = edit;
  refuseProblems(contestProblems(workspace, ballots, { before, ...edit }));
  if (putContest(workspace, ballots, { before, after, reason }) && !reason)
    refuse('correction_needs_reason', { field: 'reason' });
  await inheritBoundaries(tx, workspace);
  await writeChanges(tx, workspace.changes);
  const { election, moved } = workspace;
  await recordChange(tx, user, election.id, action, reason, { subjectId: after.constituency.id, moved });
}

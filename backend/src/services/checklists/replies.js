import * as z from 'zod';
import { checklistAnswer } from '@election-platform/contract/checklists';
import { parseInput, refuse } from '../../platform/refusal.js';
import { callForLead } from '../polling/announce.js';
import { stationWrite, timesOf } from '../polling/attendance.js';
import { keepRecord, reviseWork, withVisitor } from '../polling/visits.js';
import { requireChecklist } from './editing.js';

function checkedAnswers(questions, sent) {
  const answered = questions.filter(({ id }) => Object.hasOwn(sent, id) && String(sent[id]).trim());
  if (!answered.length) refuse('nothing_answered');
  const answers = z.object(
    Object.fromEntries(answered.map((question) => [question.id, checklistAnswer(question)])),
  );
  return parseInput(z.object({ answers }), { answers: sent }).answers;
}

export const answerChecklist = stationWrite('checklist.answer', async (tx, place, input) => {
  const { id, teamId, checklistId } = input;
  const { edition, questions } = await requireChecklist(tx, teamId, checklistId, input.edition);
  const answers = checkedAnswers(questions, input.answers);
  const problems = questions
    .filter((question) => Object.hasOwn(answers, question.id))
    .filter(
      (question) => input.problems.includes(question.id) || answers[question.id] === question.problemAnswer,
    )
    .map((question) => question.id);
  const earlier = await tx
    .updateTable('checklistReplies')
    .set({ isLatest: 0 })
    .where((eb) => eb.and({ visitId: place.visit.id, checklistId }))
    .where('isLatest', '!=', 0)
    .returning('problems')
    .executeTakeFirst();
  const row = {
    id,
    checklistId,
    edition,
    isLatest: 1,
    answers: JSON.stringify(answers),
    problems: JSON.stringify(problems),
  };
  await keepRecord(tx, 'checklistReplies', place, input, row);

  const known = JSON.parse(earlier?.problems ?? '[]');
  if (problems.every((problem) => known.includes(problem))) return;
  await reviseWork(tx, place, { hasProblem: 1 });
  await callForLead(tx, place, [place.membership.member?.path], 'problem');
});

/** Every reply from these stations, oldest first, each with the edition of the checklist that it answers. */
export async function repliesAt(q, workIds) {
  if (!workIds.length) return [];
  const rows = await withVisitor(
    q.selectFrom('checklistReplies as reply').innerJoin('visits', 'visits.id', 'visitId'),
  )
    .innerJoin('checklistEditions as asked', (join) =>
      join.onRef('asked.checklistId', '=', 'reply.checklistId').onRef('asked.edition', '=', 'reply.edition'),
    )
    .selectAll('reply')
    .select(['workId', 'stage', 'title', 'questions'])
    .where('workId', 'in', workIds)
    .orderBy('reply.createdAt')
    .execute();
  return rows.map(({ stage, title, questions, ...row }) => ({
    ...row,
    answers: JSON.parse(row.answers),
    problems: JSON.parse(row.problems),
    checklist: { id: row.checklistId, edition: row.edition, stage, title, questions: JSON.parse(questions) },
  }));
}

export const viewOfReply = ({ checklistId, answers, problems, ...reply }) => ({
  checklistId,
  answers,
  problems,
  ...timesOf(reply),
});

import { useTranslation } from 'react-i18next';
import { validVotes, sumOf } from '@election-platform/contract/count-rules';
import { formatNumber, formatTime } from '@/lib/format';
import { countsOf, hrefAt, recordsOf } from './use-post';

const WORST_FIRST = ['refused', 'questioned', 'waiting', 'received'];

export const statusOfCount = ({ status, standing = 'received', isDisputed }) =>
  isDisputed || !['received', 'accepted'].includes(standing) ? 'questioned' : status;

/** The steps of the day in order, each with its `status` once it is done, and the `next` one. */
export function useSteps(post) {
  const { t } = useTranslation('polling');
  const [arrival] = recordsOf(post, 'reportArrival');
  const turnout = recordsOf(post, 'reportTurnout').at(-1);

  function checklistStep({ id: checklistId, title, questions }) {
    const reply = recordsOf(post, 'answerChecklist', { checklistId }).at(-1);
    const total = questions.length;
    const hint = reply
      ? t('checklists:answer.progress', {
          answered: questions.filter(({ id }) => id in reply.answers).length,
          total,
        })
      : t('checklists:questions', { count: total });
    return {
      key: checklistId,
      icon: 'check-square',
      label: title,
      hint,
      status: reply?.status,
      href: hrefAt(post, 'checklist', { checklistId }),
    };
  }
  const checklists = (...stages) =>
    post.duty.checklists.filter(({ stage }) => stages.includes(stage)).map(checklistStep);

  function countStep(ballot) {
    const counts = countsOf(post, ballot);
    return {
      key: ballot.id,
      icon: 'camera',
      label: post.ballots.length > 1 ? t('counts:ofRace', { name: ballot.name }) : t('counts:title'),
      hint: counts.length > 0 && t('counts:mine.total', { count: sumOf(counts.map(validVotes)) }),
      status: WORST_FIRST.find((status) => counts.some((count) => statusOfCount(count) === status)),
      href: hrefAt(post, 'count', { raceId: ballot.id }),
      isNeeded: true,
    };
  }

  const steps = [
    {
      key: 'arrive',
      icon: 'map-pin',
      label: t('duty.arrival'),
      hint: arrival && formatTime(arrival.writtenAt),
      status: arrival?.status,
    },
    ...checklists('opening', 'voting'),
    {
      key: 'turnout',
      icon: 'users',
      label: t('turnout.title'),
      hint:
        turnout &&
        t('turnout.reading', { voters: formatNumber(turnout.voters), time: formatTime(turnout.writtenAt) }),
      status: turnout?.status,
    },
    ...checklists('closing'),
    ...post.ballots.map(countStep),
  ];
  // A step that was skipped has had its hour. A count never has.
  const reached = steps.findLastIndex(({ status }) => status);
  return {
    steps,
    next: steps.find(({ status, isNeeded }, index) => !status && (isNeeded || index > reached)),
  };
}

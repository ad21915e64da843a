import { checkSheet } from '@election-platform/contract/count-rules';
import { ballotFigure, limitsAt } from '@election-platform/contract/polling-records';
import { useWatch } from 'react-hook-form';
import { useCallForm } from '@/lib/form';
import { useSavedForm } from '../use-saved-form';

export const STEPS = ['photo', 'figures', 'review'];

/** A sheet with `change` applied to each figure, for just the candidates who are on the ballot now. */
const mapSheet = (ballot, { votes, spoiltBallots, ballotsCast } = {}, change) => ({
  votes: Object.fromEntries(ballot.candidates.map(({ id }) => [id, change(votes?.[id])])),
  spoiltBallots: change(spoiltBallots),
  ballotsCast: change(ballotsCast),
});
const asTyped = (figure) => String(figure ?? '');
const asFigure = (typed) => ballotFigure.safeParse(typed).data ?? null;

/** A count's form, which resumes its draft at the same step, or else starts from the count that it corrects. */
export function useCountForm({ station, ballot, booth = 0, earlier, skipsPhoto, drafts }) {
  const start = {
    step: earlier || skipsPhoto ? 'figures' : 'photo',
    stationId: station.id,
    booth,
    photos: [],
    ...mapSheet(ballot, earlier, asTyped),
  };
  const form = useCallForm('sendCount', {
    defaultValues: { ...start, ...drafts.draft },
    toInput: (values) => ({
      ...mapSheet(ballot, values, asTyped),
      stationId: values.stationId,
      booth: values.booth || null,
    }),
    fieldFor: { votes: `votes.${ballot.candidates[0].id}` },
  });
  useSavedForm(form, drafts);
  const [step, photos] = useWatch({ control: form.control, name: ['step', 'photos'] });
  function startAgain() {
    form.reset(start);
    drafts.clear();
  }
  return { form, step, photos, startAgain, goTo: (next) => form.setValue('step', next) };
}

/** The figures as typed so far, with their checks. Only what calls this is redrawn with each key. */
export function useTypedSheet({ control }, station, ballot) {
  const values = useWatch({ control });
  const sheet = mapSheet(ballot, values, asFigure);
  const limits = limitsAt(values.stationId === station.id ? station : {}, ballot, values.booth);
  return { sheet, checks: checkSheet(sheet, limits) };
}

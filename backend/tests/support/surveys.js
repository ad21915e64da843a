import { DAY } from '@election-platform/contract/limits';

export function surveyInput({ clock }, changes) {
  return {
    title: 'Getting around',
    questions: [{ id: 'buses', kind: 'single', text: 'Do the buses run on time?', options: ['Yes', 'No'] }],
    opensAt: new Date(clock.now() - DAY).toISOString(),
    closesAt: new Date(clock.now() + 30 * DAY).toISOString(),
    ...changes,
  };
}

export async function publishedSurvey(server, owner, changes) {
  const { id } = await owner.createSurvey(surveyInput(server, changes));
  return owner.publishSurvey({ surveyId: id });
}

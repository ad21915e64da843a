import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, toast, Toggle } from '@/components';
import { showFailure } from '@/components/show-failure';
import { downloadCall } from '@/lib/files';
import { useAction } from '@/lib/query';
import { shareLink } from '@/lib/share';
import { useAsk } from './use-ask';

/** What an owner can do with a published survey. */
export function SurveyActions({ survey: { id: surveyId, title, status, isPublic } }) {
  const { t } = useTranslation('surveys');
  const ask = useAsk();
  const close = useAction('closeSurvey', { onError: showFailure });
  const setPage = useAction('setSurveyPage', { onError: showFailure });

  const download = () => downloadCall('exportSurveyResults', { surveyId }, 'survey.csv').catch(showFailure);

  async function askToClose() {
    if (await ask('closing', { danger: true })) close.mutate({ surveyId });
  }
  async function showPage(wanted) {
    if (!wanted || (await ask('sharing', { icon: 'globe' }))) setPage.mutate({ surveyId, isPublic: wanted });
  }
  async function share() {
    if ((await shareLink({ path: `/plain/surveys/${surveyId}`, title })) === 'copied')
      toast(t('sharing.copied'));
  }

  return (
    <>
      <Toggle
        icon="globe"
        label={t('sharing.toggle')}
        hint={t('sharing.hint')}
        value={isPublic}
        onChange={showPage}
      />
      <MenuGroup>
        {isPublic && <Row icon="share-2" label={t('sharing.share')} onPress={share} />}
        <Row icon="download" label={t('results.export')} onPress={download} />
        {status === 'open' && (
          <Row tone="danger" icon="lock" label={t('closing.open')} onPress={askToClose} />
        )}
      </MenuGroup>
    </>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction, useCall } from '@/lib/query';
import { ViewBody } from '../view-body';
import { Elections } from './elections';
import { Rehearsal } from './rehearsal';
import { Sample } from './sample';

function Checklists({ teamId }) {
  const { t } = useTranslation('checklists');
  const checklists = useCall('listChecklists', { teamId }).data?.items;
  const addStarter = useAction('addStarterChecklists', { onError: showFailure });
  const editor = `/polling/${teamId}/edit-checklist`;
  return (
    <MenuGroup title={t('title')}>
      {checklists?.map(({ id, title, stage, questions }) => (
        <Row
          key={id}
          icon="check-square"
          label={title}
          hint={`${t(`stages.${stage}`)} · ${t('questions', { count: questions.length })}`}
          href={`${editor}?checklistId=${id}`}
        />
      ))}
      {checklists?.length === 0 && (
        <Row
          icon="copy"
          label={t('useStarter')}
          hint={t('useStarterHint')}
          onPress={() => addStarter.mutate({ teamId })}
        />
      )}
      <Row icon="plus" label={t('add')} href={editor} />
    </MenuGroup>
  );
}

export function PrepareView({ scope: { teamId, electionId }, deployment, deployments, manages }) {
  const { t } = useTranslation('polling');
  const confirm = useConfirm();
  const drop = useAction('deleteDeployment', { onError: showFailure });
  const at = { teamId, electionId };
  // A team that drew a sample fills that first.
  const sampled = deployment.sample ? 'true' : undefined;
  const showEmpty = (layout) => () => router.setParams({ view: 'board', state: 'empty', layout, sampled });
  async function askToDrop() {
    if (
      await confirm({
        title: deployment.election.title,
        text: t('prepare.dropText'),
        action: t('prepare.drop'),
        danger: true,
      })
    )
      drop.mutate(at);
  }
  return (
    <ViewBody>
      <Elections {...{ teamId, deployment, deployments, manages }} />
      <MenuGroup title={t('prepare.postings')}>
        <Row
          icon="list"
          label={t('prepare.fromList')}
          hint={t('prepare.fromListHint')}
          onPress={showEmpty('list')}
        />
        <Row icon="map-pin" label={t('prepare.fromMap')} onPress={showEmpty('map')} />
        <Row
          icon="upload"
          label={t('prepare.fromSheet')}
          hint={t('prepare.fromSheetHint')}
          href={`/teams/${teamId}/import`}
        />
      </MenuGroup>
      {manages && <Checklists teamId={teamId} />}
      {manages && <Sample at={at} sample={deployment.sample} />}
      <Rehearsal at={at} isOpen={Boolean(deployment.rehearsalId)} manages={manages} />
      {manages && (
        <Button small variant="quiet" className="mt-3" label={t('prepare.drop')} onPress={askToDrop} />
      )}
    </ViewBody>
  );
}

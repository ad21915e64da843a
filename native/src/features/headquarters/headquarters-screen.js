import { POLLING_TABLES } from '@election-platform/contract/polling';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuGroup, QueryState, Screen, Sheet, SplitView } from '@/components';
import { DownloadRow } from '@/components/download';
import { RehearsalMark } from '@/features/duty/marks';
import { useCall, useShell } from '@/lib/query';
import { AnswersView } from './answers-view';
import { BoardView } from './board/board-view';
import { DifferencesView } from './differences-view';
import { FirstElection } from './prepare/elections';
import { PrepareView } from './prepare/prepare-view';
import { StationWorkScreen } from './station/station-screen';
import { TotalsView } from './totals-view';
import { ViewBody } from './view-body';
import { ViewTabs } from './view-tabs';

const VIEWS = {
  board: BoardView,
  totals: TotalsView,
  differences: DifferencesView,
  answers: AnswersView,
  prepare: PrepareView,
};

function Exports({ scope }) {
  const { t } = useTranslation('polling');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="download" label={t('board.export')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('board.export')}>
        <MenuGroup>
          {POLLING_TABLES.map((table) => (
            <DownloadRow
              key={table}
              label={t(`tables.${table}`)}
              call="exportPolling"
              input={{ ...scope, table }}
              fileName={`${scope.rehearsal ? 'rehearsal-' : ''}${table}.csv`}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}

function Headquarters() {
  const { t } = useTranslation('polling');
  const { teamId, electionId, constituencyId, branchOf, area, ...params } = useLocalSearchParams();
  const query = useCall('listDeployments', { teamId });
  const team = useShell('teams').data?.items.find(({ id }) => id === teamId);
  const manages = ['owner', 'manager'].includes(team?.role);
  const deployments = query.data?.items ?? [];
  const deployment = deployments.find(({ election }) => election.id === electionId) ?? deployments[0];
  if (!deployment)
    return (
      <Screen access="user" title={t('title')} subtitle={team?.name} scroll={false}>
        <ViewBody>
          <QueryState query={query}>{() => <FirstElection teamId={teamId} manages={manages} />}</QueryState>
        </ViewBody>
      </Screen>
    );

  const rehearsal = params.rehearsal === 'true';
  const scope = { teamId, electionId: deployment.election.id, constituencyId, branchOf, area, rehearsal };
  const view = Object.keys(VIEWS).find((name) => name === params.view) ?? 'board';
  const Shown = VIEWS[view];
  const pinned = (
    <>
      {rehearsal && <RehearsalMark onLeave={() => router.setParams({ rehearsal: undefined })} />}
      <ViewTabs value={view} onChange={(value) => router.setParams({ view: value, stationId: undefined })} />
    </>
  );
  return (
    <Screen
      access="user"
      wide
      scroll={false}
      title={t('title')}
      subtitle={[deployment.election.title, team?.name].filter(Boolean).join(' · ')}
      actions={<Exports scope={scope} />}
      pinned={pinned}
    >
      <Shown key={scope.electionId + rehearsal} {...{ scope, deployment, deployments, manages }} />
    </Screen>
  );
}

export function HeadquartersScreen() {
  const { teamId } = useLocalSearchParams();
  return (
    <SplitView route={`/polling/${teamId}/stations/:stationId`} detail={<StationWorkScreen />}>
      <Headquarters />
    </SplitView>
  );
}

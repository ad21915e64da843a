import { HOUR } from '@election-platform/contract/limits';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Loading, QueryState, Screen } from '@/components';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { useDraft } from '@/lib/drafts';
import { ReportForm } from './report-form';

export function NewReportScreen() {
  const { t } = useTranslation('reports');
  const { type, teamId, taskId, stationId, gigId } = useLocalSearchParams();
  const isEmergency = type === 'emergency' && !gigId;
  const myTeams = useMyTeams();
  const teams = myTeams.data?.items.filter((team) => team.lead) ?? [];
  // An emergency keeps a short-lived draft of its own, so it never opens on words that must first be deleted.
  const drafts = useDraft(`report-${isEmergency ? type : (gigId ?? taskId ?? 'team')}`);
  const [openedAt] = useState(Date.now);
  const draft = isEmergency && openedAt - drafts.draft?.savedAt > HOUR ? null : drafts.draft;

  if (drafts.ready && (gigId || teams.length)) {
    const team =
      [teamId, draft?.teamId].map((id) => teams.find((each) => each.id === id)).find(Boolean) ?? teams[0];
    const start = {
      ...{ type: 'status', text: '', photos: [], taskId: taskId ?? null },
      ...draft,
      ...(stationId && { stationId }),
      ...(isEmergency && { type }),
      // A draft's position may be hours old.
      ...{ lat: null, lng: null },
      ...(gigId ? { gigId } : { teamId: team.id }),
    };
    return (
      <ReportForm
        key={`${type}/${gigId}`}
        teams={gigId ? [] : teams}
        start={start}
        drafts={drafts}
        emergencyOnly={isEmergency}
      />
    );
  }

  const nobody = (
    <Empty
      icon="users"
      title={t('compose.noLead')}
      text={t('compose.noLeadText')}
      action={{ label: t('joinTeam'), href: '/join' }}
    />
  );
  return (
    <Screen title={t('compose.title')} access="user">
      <QueryState query={myTeams}>{() => (drafts.ready ? nobody : <Loading />)}</QueryState>
    </Screen>
  );
}

import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useTranslation } from 'react-i18next';
import { FeedRow, PagedList, Screen, Text } from '@/components';
import { usePagedCall } from '@/lib/query';

/** Where an election officer starts: what they were given. */
export function AppointmentsScreen() {
  const { t } = useTranslation('results', { keyPrefix: 'officers' });
  const appointments = usePagedCall('listMyAppointments');
  const row = ({ item: { electionId, electionTitle, constituencyId, constituencyName } }) =>
    constituencyId ? (
      <FeedRow
        icon="map-pin"
        title={constituencyName}
        detail={electionTitle}
        href={`/admin/constituencies/${constituencyId}`}
      />
    ) : (
      <FeedRow
        icon="calendar"
        title={electionTitle}
        detail={t('whole')}
        href={`/admin/elections/${electionId}`}
      />
    );
  return (
    <Screen title={t('desk')} access={EDITOR_ROLES} scroll={false}>
      <PagedList
        query={appointments}
        header={<Text tone="muted">{t('deskIntro')}</Text>}
        renderItem={row}
        empty={{ icon: 'briefcase', title: t('nothingGiven') }}
      />
    </Screen>
  );
}

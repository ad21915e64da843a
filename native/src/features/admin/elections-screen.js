import { useTranslation } from 'react-i18next';
import { Button, FeedRow, PagedList, Screen, StatusBadge } from '@/components';
import { formatDay } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { ADMIN } from './frames';

function ElectionRow({ election: { id, title, level, date, schedule } }) {
  const { t } = useTranslation('elections');
  return (
    <FeedRow
      icon="calendar"
      title={title}
      detail={`${t(`level.${level}`)} · ${formatDay(date)}`}
      href={`/admin/elections/${id}`}
    >
      {schedule !== 'scheduled' && <StatusBadge tone="attention" label={t(`schedule.${schedule}`)} />}
    </FeedRow>
  );
}

export function ElectionsScreen() {
  const { t } = useTranslation('admin');
  const elections = usePagedCall('listElections');
  return (
    <Screen
      title={t('hub.elections')}
      access={ADMIN}
      scroll={false}
      footer={<Button icon="plus" label={t('election.create')} href="/admin/elections/new" />}
    >
      <PagedList
        query={elections}
        renderItem={({ item }) => <ElectionRow election={item} />}
        empty={{ icon: 'calendar', title: t('election.none'), text: t('election.noneText') }}
      />
    </Screen>
  );
}

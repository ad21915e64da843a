import { RECORD_COUNTS } from '@election-platform/contract/public-records';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FeedRow, PagedList, Screen, Segmented, StatusBadge } from '@/components';
import { ComplaintStatus } from '@/features/complaints/status-badge';
import { formatAge, formatNumber } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { Method } from './method';

function PetitionRow({
  petition: { id, title, status, supportCount: count, promotedAt, daysToAnswer, credited },
}) {
  const { t } = useTranslation('publicRecords');
  const facts = [
    t('complaints:support.count', { count, number: formatNumber(count) }),
    daysToAnswer === null ? t('unanswered') : t('answeredAfter', { count: Math.floor(daysToAnswer) }),
  ];
  return (
    <FeedRow title={title} detail={facts.join(' · ')} meta={formatAge(promotedAt)} href={`/complaints/${id}`}>
      <ComplaintStatus status={status} />
      {credited && <StatusBadge tone="positive" icon="award" label={t('columns.credited')} />}
    </FeedRow>
  );
}

export function PetitionsScreen() {
  const { t } = useTranslation('publicRecords');
  const { id: profileId, constituencyId, ...params } = useLocalSearchParams();
  const figure = RECORD_COUNTS.includes(params.figure) ? params.figure : 'received';
  const input = { profileId, constituencyId, figure };
  const query = usePagedCall('listRecordPetitions', input, { placeholderData: keepPreviousData });
  const { name, record } = query.firstPage ?? {};
  const options = RECORD_COUNTS.map((value) => {
    const label = t(`short.${value}`);
    return {
      value,
      label: record ? t('inbox:counted', { label, number: formatNumber(record[value]) }) : label,
    };
  });
  const tabs = (
    <Segmented
      label={t('figure')}
      options={options}
      value={figure}
      onChange={(chosen) => router.setParams({ figure: chosen })}
    />
  );
  return (
    <Screen title={t('profiles:record.title')} subtitle={name} scroll={false} pinned={tabs}>
      <PagedList
        query={query}
        empty={{ icon: 'flag', title: t('none') }}
        renderItem={({ item }) => <PetitionRow petition={item} />}
        footer={
          record && <Method call="exportRecordPetitions" input={input} fileName={`petitions-${figure}.csv`} />
        }
      />
    </Screen>
  );
}

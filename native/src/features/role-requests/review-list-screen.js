import { REQUEST_STATUSES } from '@election-platform/contract/role-requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Segmented } from '@/components';
import { usePagedCall } from '@/lib/query';
import { RequestRow } from './request-row';

const renderItem = ({ item }) => (
  <RequestRow request={item} title={item.userName} href={`/admin/role-requests/${item.id}`} />
);

function Requests({ status }) {
  const { t } = useTranslation('accounts');
  const query = usePagedCall('listRoleRequests', { status }, { persist: false });
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      empty={{ icon: 'key', title: t(`review.empty.${status}`) }}
    />
  );
}

export function ReviewListScreen() {
  const { t } = useTranslation('accounts');
  const [status, setStatus] = useState('pending');
  const options = REQUEST_STATUSES.map((value) => ({ value, label: t(`requests.status.${value}`) }));
  return (
    <Screen
      title={t('review.listTitle')}
      access={['admin']}
      scroll={false}
      pinned={
        <Segmented label={t('review.listTitle')} options={options} value={status} onChange={setStatus} />
      }
    >
      <Requests status={status} />
    </Screen>
  );
}

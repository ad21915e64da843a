import { GRANTED_ROLES } from '@election-platform/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, PagedList, Screen, SearchField } from '@/components';
import { usePagedCall } from '@/lib/query';
import { AccountRow } from './account-row';

const renderItem = ({ item }) => <AccountRow account={item} href={`/admin/users/${item.id}`} />;

export function UsersScreen() {
  const { t } = useTranslation('accounts');
  const [q, setQ] = useState('');
  const [role, setRole] = useState('');
  const query = usePagedCall('listUsers', { q, role }, { persist: false });
  const options = [
    { value: '', label: t('users.everyone') },
    ...GRANTED_ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) })),
  ];
  const filters = (
    <>
      <SearchField label={t('users.search')} onSearch={setQ} />
      <ChipGroup scroll label={t('users.roles')} options={options} value={role} onChange={setRole} />
    </>
  );
  return (
    <Screen title={t('users.title')} access={['admin']} scroll={false} pinned={filters}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={{ icon: 'search', title: t('users.empty'), text: t('users.emptyText') }}
      />
    </Screen>
  );
}

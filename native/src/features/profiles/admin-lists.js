import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SearchField } from '@/components';
import { PartyList, ProfileList } from './directory';

function AdminList({ kind, base, List }) {
  const { t } = useTranslation('profiles');
  const [q, setSearch] = useState('');
  return (
    <Screen
      title={t(`${kind}.adminTitle`)}
      access={['admin']}
      scroll={false}
      pinned={<SearchField label={t('search')} onSearch={setSearch} />}
      footer={<Button icon="plus" label={t(`${kind}.add`)} href={`${base}/new`} />}
    >
      <List q={q} base={base} />
    </Screen>
  );
}

export const AdminProfilesScreen = () => (
  <AdminList kind="people" base="/admin/profiles" List={ProfileList} />
);
export const AdminPartiesScreen = () => <AdminList kind="parties" base="/admin/parties" List={PartyList} />;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SearchField, Segmented } from '@/components';
import { OfficialNotice } from '@/features/elections/official-notice';
import { PartyList, ProfileList } from './directory';

export function ProfilesScreen() {
  const { t } = useTranslation('profiles');
  const [kind, setKind] = useState('people');
  const [q, setSearch] = useState('');
  const options = ['people', 'parties'].map((value) => ({ value, label: t(`${value}.title`) }));
  const notice = <OfficialNotice />;
  const pinned = (
    <>
      <Segmented label={t('title')} options={options} value={kind} onChange={setKind} />
      <SearchField label={t('search')} onSearch={setSearch} />
    </>
  );
  return (
    <Screen title={t('title')} scroll={false} pinned={pinned}>
      {kind === 'people' ? <ProfileList q={q} header={notice} /> : <PartyList q={q} header={notice} />}
    </Screen>
  );
}

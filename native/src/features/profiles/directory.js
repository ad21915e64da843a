import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, FeedRow, PagedList, StatusBadge } from '@/components';
import { usePagedCall } from '@/lib/query';

export function PartyMark({ party: { name, symbolUrl, colour }, size = 44 }) {
  return (
    <View
      className="self-start rounded-full border-2 border-transparent p-0.5"
      style={colour && { borderColor: colour }}
    >
      <Avatar name={name} url={symbolUrl} size={size - 8} />
    </View>
  );
}

function useEmpty(kind, q) {
  const { t } = useTranslation('profiles');
  return q
    ? { icon: 'search', title: t('noMatch') }
    : { icon: 'users', title: t(`${kind}.none`), text: t('noneText') };
}

/** `base` is the path that a row's id is added to. */
export function ProfileList({ q, partyId, base = '/profiles', header }) {
  const { t } = useTranslation('profiles');
  const profiles = usePagedCall('listProfiles', { q: q || undefined, partyId });
  const renderItem = ({ item }) => (
    <FeedRow
      href={`${base}/${item.id}`}
      left={<Avatar name={item.name} url={item.photoUrl} size={44} />}
      title={item.name}
      detail={[item.orgName, item.partyName, item.place].filter(Boolean).join(' · ')}
    >
      {item.verified && <StatusBadge icon="check" tone="positive" label={t('verified')} />}
    </FeedRow>
  );
  return <PagedList query={profiles} header={header} renderItem={renderItem} empty={useEmpty('people', q)} />;
}

export function PartyList({ q, base = '/parties', header }) {
  const parties = usePagedCall('listParties', { q: q || undefined });
  const renderItem = ({ item }) => (
    <FeedRow
      href={`${base}/${item.id}`}
      left={<PartyMark party={item} />}
      title={item.name}
      detail={item.shortName}
    />
  );
  return <PagedList query={parties} header={header} renderItem={renderItem} empty={useEmpty('parties', q)} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, FeedRow, PagedList, Screen, Text } from '@/components';
import { MemberSheet } from '@/features/teams/member-picker';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { usePagedCall } from '@/lib/query';
import { AccessSheet } from './access-sheet';

export function VoterAccessScreen() {
  const { t } = useTranslation('voters');
  const members = usePagedCall('listVoterAccess', { limit: 100 });
  const teams = useMyTeams().data?.items.filter(({ role }) => role === 'owner') ?? [];
  const [pickingIn, setPickingIn] = useState(null);
  const [editing, setEditing] = useState(null);

  function scopeOf({ opens, blocks, stations }) {
    if (opens !== 'part') return t('access.opens.whole');
    return [...blocks.map((name) => t('groups.block.named', { name })), ...stations].join(' · ');
  }
  const footer = teams.length ? (
    teams.map(({ id, name }) => (
      <Button
        key={id}
        icon="user-plus"
        label={t(teams.length > 1 ? 'access.addFrom' : 'access.add', { name })}
        onPress={() => setPickingIn(id)}
      />
    ))
  ) : (
    <Button label={t('access.teamFirst')} href="/teams" />
  );
  return (
    <Screen title={t('access.title')} access={['candidate']} scroll={false} footer={footer}>
      <PagedList
        query={members}
        header={<Text className="px-1">{t('access.intro')}</Text>}
        empty={{ icon: 'lock', title: t('access.nobody') }}
        renderItem={({ item }) => (
          <FeedRow
            left={<Avatar name={item.name} />}
            title={item.name}
            meta={teams.length > 1 && item.teamName}
            detail={scopeOf(item)}
            onPress={() => setEditing(item)}
          />
        )}
      />
      {pickingIn && (
        <MemberSheet
          open
          joinedOnly
          teamId={pickingIn}
          title={t('access.add')}
          onClose={() => setPickingIn(null)}
          onPick={(member) => setEditing(members.items.find(({ id }) => id === member.id) ?? member)}
        />
      )}
      {editing && <AccessSheet member={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

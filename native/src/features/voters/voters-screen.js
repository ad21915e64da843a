import { CONTACT_STATUSES } from '@election-platform/contract/voters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  FeedRow,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  StatusBadge,
  Text,
} from '@/components';
import { usePagedCall } from '@/lib/query';
import { VoterSheet } from './voter-sheet';

const TONES = {
  not_contacted: 'neutral',
  contacted: 'positive',
  unreachable: 'attention',
  do_not_contact: 'danger',
};

function VoterRow({ voter, onPress }) {
  const { t } = useTranslation('voters');
  return (
    <FeedRow
      title={voter.name}
      detail={t('entry', { serial: voter.serialNo, constituency: voter.constituencyName })}
      onPress={onPress}
    >
      <StatusBadge label={t(`status.${voter.contactStatus}`)} tone={TONES[voter.contactStatus]} />
      {voter.tags.map((tag) => (
        <Text key={tag} variant="caption" tone="muted">
          {t('tag', { tag })}
        </Text>
      ))}
    </FeedRow>
  );
}

// "#name" in the search box filters by tag.
const searchOf = (text = '') =>
  text.startsWith('#') ? { tag: text.slice(1, 31) || undefined } : { q: text || undefined };

export function VotersScreen() {
  const { t } = useTranslation('voters');
  const [search, setSearch] = useState();
  const [contactStatus, setStatus] = useState(null);
  const [chosenOwner, setOwner] = useState();
  const [editing, setEditing] = useState(null);
  // Other people's names stay off a phone that may be shared or lost.
  const voters = usePagedCall(
    'listVoters',
    { ownerId: chosenOwner, contactStatus: contactStatus ?? undefined, ...searchOf(search), limit: 50 },
    { persist: false },
  );
  const { ownerId = chosenOwner, lists = [] } = voters.firstPage ?? {};
  // A new voter most likely belongs with those on the screen.
  const { constituencyId, constituencyName } = voters.items[0] ?? {};
  const add = () => setEditing({ ownerId, constituencyId, constituencyName });
  const statuses = [
    { value: null, label: t('all') },
    ...CONTACT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  const isOpen = voters.error?.status !== 403;

  return (
    <Screen
      title={t('title')}
      access="user"
      scroll={false}
      actions={isOpen && <IconButton icon="user-plus" label={t('add')} onPress={add} />}
      pinned={
        isOpen && (
          <>
            <SearchField label={t('search')} onSearch={setSearch} />
            <ChipGroup
              label={t('contactStatus')}
              options={statuses}
              value={contactStatus}
              onChange={setStatus}
              scroll
            />
          </>
        )
      }
      footer={
        isOpen && (
          <Button
            icon="upload"
            label={t('import.title')}
            href={{ pathname: '/voters/import', params: ownerId ? { ownerId } : {} }}
          />
        )
      }
    >
      <PagedList
        query={voters}
        header={
          lists.length > 1 && (
            <ChipGroup
              label={t('whose')}
              options={lists.map((list) => ({ value: list.ownerId, label: list.name }))}
              value={ownerId}
              onChange={setOwner}
            />
          )
        }
        renderItem={({ item }) => <VoterRow voter={item} onPress={() => setEditing(item)} />}
        empty={
          search || contactStatus
            ? { icon: 'search', title: t('noMatch') }
            : {
                icon: 'list',
                title: t('none'),
                text: t('next'),
                action: { label: t('addFirst'), variant: 'secondary', onPress: add },
              }
        }
      />
      {editing && <VoterSheet voter={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChipGroup, IconButton, Screen, Text } from '@/components';
import { toggled } from '@/components/chips';
import { DownloadButton } from '@/components/download';
import { useCall, usePagedCall } from '@/lib/query';
import { Filters } from './filters';
import { EVERY_MATCH, SelectionBar } from './selection-bar';
import { VoterList } from './voter-list';
import { VoterSheet } from './voter-sheet';

// "#name" in the search box filters by tag.
function searchOf(text = '') {
  if (!text.startsWith('#')) return text && { q: text };
  const tag = text.replace(/^[#\s]+/, '').slice(0, 30);
  return tag && { tag };
}

function Summary({ total, picked, exported, onPick }) {
  const { t } = useTranslation('voters');
  const next = Array.isArray(picked) ? EVERY_MATCH : [];
  const label = picked ? t(next === EVERY_MATCH ? 'bulk.all' : 'bulk.none') : t('bulk.start');
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 ps-1">
      <Text variant="strong" className="grow">
        {t('count', { count: total })}
      </Text>
      {exported && !picked && (
        <DownloadButton
          variant="quiet"
          call="exportVoters"
          input={exported}
          fileName="voters.csv"
          label={t('export')}
        />
      )}
      <Button small variant="quiet" icon="check-square" label={label} onPress={() => onPick(next)} />
    </View>
  );
}

export function VotersScreen() {
  const { t } = useTranslation('voters');
  const [{ search, chosenOwner, ...chosen }, setChoices] = useState({});
  const [editing, setEditing] = useState(null);
  const [picked, setPicked] = useState(null);
  const filters = { ...chosen, ...searchOf(search) };
  const input = { ownerId: chosenOwner, ...filters };
  // Other people's names stay off a phone that may be shared or lost.
  const voters = usePagedCall('listVoters', { ...input, limit: 50 }, { persist: false });
  const { total = 0, statuses } = useCall('countVoters', input, { persist: false }).data ?? {};
  const { ownerId = chosenOwner, access, lists = [] } = voters.firstPage ?? {};
  const [isOwner, isOpen] = [access === 'owner', voters.error?.status !== 403];

  function choose(changes) {
    setChoices((current) => ({ ...current, ...changes }));
    // Entries picked by hand stay picked from one search to the next, but "all" would change its meaning.
    setPicked((current) => (current === EVERY_MATCH || (current && changes.chosenOwner) ? [] : current));
  }
  function toggle({ id }) {
    setPicked(toggled(picked === EVERY_MATCH ? voters.items.map((voter) => voter.id) : picked, id));
  }
  function add() {
    // A new voter most likely belongs with those on the screen.
    const { constituencyId, constituencyName, ...first } = voters.items[0] ?? {};
    const { block, station } = access === 'part' ? first : filters;
    setEditing({ ownerId, constituencyId, constituencyName, block, station });
  }

  const actions = (
    <>
      {isOwner && <IconButton icon="users" label={t('access.title')} href="/voters/access" />}
      <IconButton icon="user-plus" label={t('add')} onPress={add} />
    </>
  );
  const footer = picked ? (
    <SelectionBar
      {...{ ownerId, filters, total, picked }}
      mayDelete={isOwner}
      onEnd={() => setPicked(null)}
    />
  ) : (
    access !== 'part' && (
      <Button
        icon="upload"
        label={t('import.title')}
        href={{ pathname: '/voters/import', params: ownerId ? { ownerId } : {} }}
      />
    )
  );
  const header = (
    <>
      {lists.length > 1 && (
        <ChipGroup
          label={t('whose')}
          options={lists.map((list) => ({ value: list.ownerId, label: list.name }))}
          value={ownerId}
          onChange={(id) => choose({ chosenOwner: id })}
        />
      )}
      {total > 0 && <Summary total={total} picked={picked} exported={isOwner && input} onPick={setPicked} />}
    </>
  );
  const empty = Object.values(filters).some(Boolean)
    ? { icon: 'search', title: t('noMatch') }
    : {
        icon: 'list',
        title: t('none'),
        text: t('next'),
        action: { label: t('addFirst'), variant: 'secondary', onPress: add },
      };

  return (
    <Screen
      wide
      title={t('title')}
      subtitle={access === 'part' ? t('yourPart') : undefined}
      access="user"
      scroll={false}
      actions={isOpen && actions}
      pinned={
        isOpen && (
          <Filters
            {...{ ownerId, filters, statuses }}
            onSearch={(text) => choose({ search: text })}
            onChange={choose}
          />
        )
      }
      footer={isOpen && footer}
    >
      <VoterList
        {...{ header, empty }}
        query={voters}
        isTicked={picked && (({ id }) => picked === EVERY_MATCH || picked.includes(id))}
        onPress={picked ? toggle : setEditing}
      />
      {editing && <VoterSheet voter={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

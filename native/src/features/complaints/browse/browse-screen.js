import { LIMITS } from '@election-platform/contract/limits';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, PagedList, Screen, SearchField, Segmented } from '@/components';
import { usePagedCall } from '@/lib/query';
import { useSession } from '@/lib/session';
import { ComplaintRow, UnsentRow } from '../complaint-row';
import { useUnsentComplaints } from '../use-unsent';
import { ComplaintsMap } from './complaints-map';
import { AppliedFilters, BrowseFilters, NO_FILTERS } from './filters';

const SCOPES = ['areas', 'mine', 'supported', 'all'];

function startingScope(user, { scope, constituencyId }) {
  if (SCOPES.includes(scope)) return scope;
  return user?.constituencyId && !constituencyId ? 'areas' : 'all';
}

function inputFor(scope, { area, ...filters }, onMap) {
  return {
    ...filters,
    ...(scope === 'all' ? { constituencyId: area?.id } : { scope }),
    ...(onMap && { located: true, limit: LIMITS.pageItems }),
  };
}

export function BrowseScreen() {
  const { t } = useTranslation('complaints');
  const { user } = useSession();
  const params = useLocalSearchParams();
  const [chosenScope, setScope] = useState(null);
  const [onMap, setOnMap] = useState(false);
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    ...(params.sort === 'trending' && { sort: params.sort }),
    area: params.constituencyId ? { id: params.constituencyId } : null,
  });
  const change = (changes) => setFilters((current) => ({ ...current, ...changes }));

  const scope = user ? (chosenScope ?? startingScope(user, params)) : 'all';
  const query = usePagedCall('listComplaints', inputFor(scope, filters, onMap));
  const narrowed = Boolean(filters.q || filters.status || filters.category);
  const queued = useUnsentComplaints().filter(({ id }) => !query.items.some((sent) => sent.id === id));
  const unsent = narrowed || onMap || scope === 'supported' ? [] : queued;
  const emptiness =
    (narrowed && 'noMatch') ||
    (onMap && 'noPositions') ||
    (filters.sort === 'trending' && 'noTrend') ||
    scope;
  const mapAreaId = scope === 'all' ? filters.area?.id : scope === 'areas' && user.constituencyId;

  const pinned = (
    <>
      <SearchField
        label={t('browse.search')}
        onSearch={(q) => change({ q: q || undefined })}
        beside={<BrowseFilters filters={filters} onChange={change} />}
      />
      {user && (
        <Segmented
          label={t('browse.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`browse.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </>
  );
  const header = (
    <>
      <AppliedFilters
        filters={filters}
        onChange={change}
        choosesArea={scope === 'all'}
        areaName={query.items[0]?.constituencyName}
      />
      {onMap && query.items.length > 0 && (
        <ComplaintsMap complaints={query.items} constituencyId={mapAreaId} partial={query.hasNextPage} />
      )}
      {unsent.map((item) => (
        <UnsentRow key={item.id} item={item} />
      ))}
    </>
  );
  return (
    <Screen
      title={t('browse.title')}
      scroll={false}
      pinned={pinned}
      actions={
        <IconButton
          icon={onMap ? 'list' : 'map'}
          label={t(onMap ? 'browse.showList' : 'browse.showMap')}
          onPress={() => setOnMap(!onMap)}
        />
      }
      footer={<Button icon="plus" label={t('browse.file')} href="/complaints/new" />}
    >
      <PagedList
        query={query}
        header={header}
        renderItem={({ item }) => <ComplaintRow complaint={item} />}
        empty={
          !unsent.length && {
            icon: narrowed ? 'search' : 'flag',
            title: t(`empty.${emptiness}.title`),
            text: t(`empty.${emptiness}.text`),
          }
        }
      />
    </Screen>
  );
}

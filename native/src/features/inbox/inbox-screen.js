import { INBOX_VIEWS } from '@election-platform/contract/inbox';
import { LIMITS } from '@election-platform/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, ChipGroup, IconButton, PagedList, Screen, SearchField, Segmented } from '@/components';
import { toggled } from '@/components/chips';
import { errorMessage } from '@/lib/api';
import { formatNumber } from '@/lib/format';
import { countFilters, InboxFilters, NO_FILTERS } from './filters';
import { InboxRow, useInboxTable } from './inbox-row';
import { hasNoInbox, NoInbox, OfficeChoice, useOfficeLine } from './office';
import { SelectionBar } from './selection-bar';
import { useInbox } from './use-inbox';

function useCounted(counts) {
  const { t } = useTranslation('inbox');
  return (group) => (value) => {
    const label = t(`${group}.${value}`);
    return { value, label: counts ? t('counted', { label, number: formatNumber(counts[value]) }) : label };
  };
}

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { filters, input, query, change } = useInbox();
  const { office, offices, counts } = query.firstPage ?? {};
  const counted = useCounted(counts);
  const subtitle = useOfficeLine(office);
  const [selectedIds, setSelectedIds] = useState(null);
  const [partly, setPartly] = useState(null);
  const showArea = office?.areas.length > 1;
  const table = useInboxTable(showArea);

  if (hasNoInbox(query)) {
    return (
      <Screen title={t('title')}>
        <NoInbox error={query.error} />
      </Screen>
    );
  }

  const selected = query.items.filter(({ id }) => selectedIds?.includes(id));
  const toggle = (id) =>
    setSelectedIds(
      toggled(
        selected.map((item) => item.id),
        id,
      ).slice(0, LIMITS.pageItems),
    );
  function finishSelection(refusal) {
    setPartly(refusal);
    setSelectedIds(null);
  }

  const actions = office && (
    <>
      {office.isCandidate && (
        <IconButton
          icon={selectedIds ? 'x' : 'check-square'}
          label={t(selectedIds ? 'selection.stop' : 'selection.start')}
          onPress={() => setSelectedIds(selectedIds ? null : [])}
        />
      )}
      <IconButton
        icon="bookmark"
        label={t('replies.title')}
        href={`/inbox/replies?profileId=${office.profileId}`}
      />
      <IconButton
        icon="bar-chart-2"
        label={t('dashboard.title')}
        href={`/inbox/dashboard?profileId=${office.profileId}`}
      />
    </>
  );
  const views = INBOX_VIEWS.filter((view) => counts?.[view] || view === 'unhandled' || view === filters.view);
  const pinned = (
    <>
      <Segmented
        label={t('title')}
        options={['petitions', 'complaints'].map(counted('tabs'))}
        value={filters.tab}
        onChange={(tab) => change({ tab, status: NO_FILTERS.status })}
      />
      <SearchField
        label={t('search')}
        onSearch={(q) => change({ q: q || undefined })}
        beside={office && <InboxFilters filters={filters} input={input} office={office} onChange={change} />}
      />
    </>
  );
  const header = office && (
    <View className="-mb-1 -mt-2 gap-1">
      <OfficeChoice
        office={office}
        offices={offices}
        constituencyId={filters.constituencyId}
        onChange={change}
      />
      <ChipGroup
        scroll
        label={t('views.label')}
        options={[{ label: t('views.all') }, ...views.map(counted('views'))]}
        value={filters.view}
        onChange={(view) => change({ view })}
      />
      {partly && (
        <Callout role="alert" tone="attention" title={t('selection.partly')} text={errorMessage(partly)} />
      )}
    </View>
  );
  const empty =
    filters.q || filters.view || countFilters(filters)
      ? { icon: 'search', title: t('empty.filtered'), text: t('empty.filteredText') }
      : { icon: 'inbox', title: t(`empty.${filters.tab}`), text: t(`empty.${filters.tab}Text`) };
  const footer = selectedIds && office && (
    <SelectionBar
      office={office}
      shown={query.items}
      selected={selected}
      onSelect={setSelectedIds}
      onSent={finishSelection}
    />
  );

  return (
    <Screen title={t('title')} access="user" wide scroll={false} {...{ subtitle, actions, pinned, footer }}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        extraData={selectedIds}
        {...(!selectedIds && table)}
        renderItem={({ item }) => (
          <InboxRow
            item={item}
            showArea={showArea}
            selected={selected.includes(item)}
            onToggle={selectedIds && (() => toggle(item.id))}
          />
        )}
      />
    </Screen>
  );
}

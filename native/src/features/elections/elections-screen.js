import { LEVELS } from '@election-platform/contract/election-records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, FeedRow, PagedList, Screen, Section, StatusBadge } from '@/components';
import { formatDay } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { ElectionHero, useStatusLine } from './election-hero';
import { OfficialNotice } from './official-notice';

const HEROES = 2;

function ElectionRow({ election }) {
  const { t } = useTranslation('elections');
  const settled = election.hasResults && !election.isCounting && election.schedule === 'scheduled';
  return (
    <FeedRow
      icon={election.hasResults ? 'bar-chart-2' : 'calendar'}
      title={election.title}
      detail={`${t(`level.${election.level}`)} · ${formatDay(election.date)}`}
      href={`/elections/${election.id}`}
    >
      <StatusBadge
        label={useStatusLine(election, election.hasResults)}
        tone={settled ? 'positive' : 'attention'}
      />
    </FeedRow>
  );
}

function Upcoming({ query }) {
  const { t } = useTranslation('elections');
  const [expanded, setExpanded] = useState(false);
  const rest = query.items.slice(HEROES);
  if (query.items.length === 0) return null;
  return (
    <Section title={t('list.upcoming')}>
      {query.items.slice(0, HEROES).map((election) => (
        <ElectionHero key={election.id} election={election} />
      ))}
      {expanded && rest.map((election) => <ElectionRow key={election.id} election={election} />)}
      {!expanded && rest.length > 0 && (
        <Button
          small
          variant="secondary"
          label={t('list.more', { count: rest.length })}
          onPress={() => setExpanded(true)}
        />
      )}
      {expanded && query.hasNextPage && (
        <Button small variant="secondary" label={t('list.later')} onPress={query.loadMore} />
      )}
    </Section>
  );
}

export function ElectionsScreen() {
  const { t } = useTranslation('elections');
  const [level, setLevel] = useState(undefined);
  const upcoming = usePagedCall('listElections', { status: 'upcoming', level, limit: 50 });
  const past = usePagedCall('listElections', { status: 'past', level });
  const levels = [
    { label: t('list.all') },
    ...LEVELS.map((value) => ({ value, label: t(`level.${value}`) })),
  ];
  const none = upcoming.items.length > 0 ? 'noPast' : 'none';
  return (
    <Screen
      title={t('list.title')}
      back={false}
      scroll={false}
      pinned={<ChipGroup scroll label={t('list.level')} options={levels} value={level} onChange={setLevel} />}
    >
      <PagedList
        query={{ ...past, refetch: () => Promise.all([upcoming.refetch(), past.refetch()]) }}
        header={
          <>
            <OfficialNotice />
            <Upcoming query={upcoming} />
            {past.items.length > 0 && <Section title={t('list.past')} />}
          </>
        }
        renderItem={({ item }) => <ElectionRow election={item} />}
        empty={{
          icon: 'calendar',
          title: t(`list.${none}`),
          text: t(level ? 'list.tryLevel' : 'list.whenPublished'),
        }}
      />
    </Screen>
  );
}

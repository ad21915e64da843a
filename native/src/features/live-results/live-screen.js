import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Empty, IconButton, MenuGroup, QueryState, Row, Screen, SearchSheet } from '@/components';
import { DownloadRow } from '@/components/download';
import { ByStationRow, EmbedRow } from '@/features/elections/newsroom-rows';
import { OfficialNotice } from '@/features/elections/official-notice';
import { PartyTable } from '@/features/elections/party-table';
import { ScheduleNotice } from '@/features/elections/schedule-notice';
import { PlainPageRow, SourceRow } from '@/features/elections/source-row';
import { WinnersMap } from '@/features/elections/winners-map';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { useIsWide } from '@/lib/theme';
import { CountHero } from './count-hero';
import { LatestAndClosest, OwnRaces } from './races';
import { SeatsCard } from './seats-card';

function Sources({ live: { election, figuresAt, stations } }) {
  const { t } = useTranslation('elections');
  const path = `/elections/${election.id}`;
  return (
    <MenuGroup title={t('source.title')}>
      <SourceRow of={election} />
      <Row icon="calendar" label={t('links.about')} href={path} />
      {figuresAt !== null && (
        <DownloadRow
          icon="file-text"
          label={t('download.results')}
          call="downloadResults"
          input={{ electionId: election.id }}
          fileName={`results-${election.date}.csv`}
        />
      )}
      {stations.counted > 0 && <ByStationRow election={election} />}
      <EmbedRow path={path} title={election.title} />
      <PlainPageRow path={path} />
    </MenuGroup>
  );
}

function Count({ live, onFind }) {
  const { election, parties, places } = live;
  const wide = useIsWide();
  const overall = (
    <>
      <CountHero live={live} />
      {live.seats.total > 1 && <SeatsCard live={live} />}
    </>
  );
  const table = parties.some(({ id }) => id) && <PartyTable parties={parties} />;
  const map = places && <WinnersMap electionId={election.id} {...{ parties, places }} onList={onFind} />;
  return (
    <>
      <View className={wide ? 'flex-row gap-4' : 'gap-3'}>
        <View className={`gap-3 ${wide ? 'flex-1' : ''}`}>{overall}</View>
        {table && <View className={wide ? '-mt-3 flex-1' : ''}>{table}</View>}
      </View>
      <OwnRaces electionId={election.id} />
      {wide && map}
      <LatestAndClosest live={live} />
      {!wide && map}
    </>
  );
}

function Live({ live, onFind }) {
  const { t } = useTranslation('liveResults');
  const { election, figuresAt } = live;
  return (
    <>
      <OfficialNotice electionId={election.id} />
      <ScheduleNotice election={election} />
      {figuresAt !== null && <Count live={live} onFind={onFind} />}
      {figuresAt === null && election.schedule !== 'cancelled' && (
        <>
          <Empty
            icon="radio"
            title={t('none')}
            text={t('noneText')}
            action={{ label: t('find'), onPress: onFind }}
          />
          <OwnRaces electionId={election.id} />
        </>
      )}
      <Sources live={live} />
    </>
  );
}

export function LiveScreen() {
  const { t } = useTranslation('liveResults');
  const { electionId } = useLocalSearchParams();
  const query = useCall('getLiveResults', { electionId });
  const [finding, setFinding] = useState(false);
  const find = () => setFinding(true);
  useLiveSubject(electionId);
  return (
    <Screen
      wide
      title={t('title')}
      subtitle={query.data?.election.title}
      actions={<IconButton icon="search" label={t('find')} onPress={find} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(live) => <Live live={live} onFind={find} />}</QueryState>
      <SearchSheet
        open={finding}
        onClose={() => setFinding(false)}
        title={t('find')}
        call="listConstituencies"
        input={{ electionId }}
        searchLabel={t('common:areas.search')}
        empty={{ icon: 'map', title: t('common:areas.none') }}
        rowOf={({ name, winners }) => ({
          label: name,
          hint: winners.map((winner) => winner.name).join(' · '),
          checked: false,
        })}
        onPick={({ id }) => {
          setFinding(false);
          router.push(`/constituencies/${id}`);
        }}
      />
    </Screen>
  );
}

import { blocksOf } from '@election-platform/contract/guide-rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChoiceRow, Empty, MenuGroup, Row, Section, Text } from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { Ballot } from '@/features/elections/ballot';
import { ElectionHero } from '@/features/elections/election-hero';
import { useKeptCall } from '@/features/elections/use-kept-call';
import { chooseArea, chooseStation, setTicked, useVoterPlan } from '@/features/elections/voter-plan';
import { StationFacts } from '@/features/stations/station-card';
import { useCall } from '@/lib/query';
import { PartSource } from './part-text';
import { useVoterInput, VoterScreen } from './voter-screen';

const isSameDay = (kept, { constituencyIds, electionId }) =>
  kept.input.constituencyIds === constituencyIds && (!electionId || electionId === kept.data.election?.id);

function MyConstituency({ election, constituency }) {
  const { t } = useTranslation('guides');
  const { areaIds, accountAreaIds } = useVoterPlan();
  const [picking, setPicking] = useState(false);
  const pick = { onPress: () => setPicking(true) };
  const change = accountAreaIds.includes(constituency?.areaId) ? { href: '/settings/constituencies' } : pick;
  return (
    <Section title={t('day.constituency')}>
      {!constituency && areaIds.length > 0 && <Callout text={t('day.notInElection')} />}
      <MenuGroup>
        {constituency ? (
          <Row icon="flag" label={constituency.name} value={t('day.change')} {...change} />
        ) : (
          <Row icon="search" label={t('day.choose')} hint={t('day.chooseHint')} {...pick} />
        )}
        {!constituency && (
          <Row
            icon="crosshair"
            label={t('stations:map.whichAmIIn')}
            hint={t('day.findHint')}
            href={`/map?electionId=${election.id}`}
          />
        )}
      </MenuGroup>
      <AreaPicker
        open={picking}
        onClose={() => setPicking(false)}
        selected={constituency?.areaId}
        setId={election.setId}
        onPick={chooseArea}
      />
    </Section>
  );
}

function MyStation({ election, constituency }) {
  const { t } = useTranslation('guides');
  const saved = useVoterPlan().stations[election.id];
  const applies = saved?.constituencyId === constituency.id;
  const fresh = useCall('getStation', { stationId: saved?.id }, { enabled: applies, persist: false });
  // What the authority changes, such as the hours, must be there offline too.
  useEffect(() => {
    if (fresh.data) chooseStation(election.id, fresh.data);
  }, [election.id, fresh.data]);
  const list = `/constituencies/${constituency.id}/stations?pick=1`;
  const map = (
    <Row
      icon="map"
      label={t('day.map')}
      href={`/map?electionId=${election.id}&constituencyId=${constituency.id}`}
    />
  );
  return (
    <Section title={t('day.station')}>
      {applies && fresh.error?.status === 404 && <Callout tone="attention" text={t('day.stationGone')} />}
      {applies ? (
        <StationFacts named station={saved}>
          {map}
          <Row icon="repeat" label={t('day.pickAnother')} href={list} />
        </StationFacts>
      ) : (
        <MenuGroup>
          <Row icon="map-pin" label={t('day.pick')} hint={t('day.pickHint')} href={list} />
          {map}
        </MenuGroup>
      )}
      <Text variant="caption" tone="muted" className="px-1">
        {t('stations:checkAssigned')}
      </Text>
    </Section>
  );
}

function Checklist({ election, checklist }) {
  const { t } = useTranslation('guides');
  const ticked = useVoterPlan().ticked[election.id] ?? [];
  const toggle = (text) =>
    setTicked(
      election.id,
      ticked.includes(text) ? ticked.filter((other) => other !== text) : [...ticked, text],
    );
  const lineOf = ({ kind, text }, index) =>
    kind === 'bullet' || kind === 'step' ? (
      <ChoiceRow
        key={index}
        role="checkbox"
        label={text}
        checked={ticked.includes(text)}
        onPress={() => toggle(text)}
      />
    ) : (
      <Text key={index} className="px-4 py-3">
        {text}
      </Text>
    );
  return (
    <Section title={t('topic.checklist')}>
      {checklist ? (
        <MenuGroup>
          {blocksOf(checklist.body).map(lineOf)}
          <PartSource part={checklist} />
        </MenuGroup>
      ) : (
        <Empty compact icon="check-square" title={t('notPublished')} text={t('notPublishedText')} />
      )}
    </Section>
  );
}

export function DayScreen() {
  const { t } = useTranslation('guides');
  const query = useKeptCall('getElectionDay', useVoterInput(), { fits: isSameDay, persist: true });
  return (
    <VoterScreen title={t('day.title')} query={query}>
      {(day) => (
        <>
          <ElectionHero
            election={day.election}
            href={`/vote/dates?electionId=${day.election.id}`}
            stripAction={t('dates.title')}
          />
          <MyConstituency {...day} />
          {day.constituency && <MyStation {...day} />}
          <Checklist {...day} />
          {day.constituency && <Ballot {...day} />}
          <Callout tone="positive" text={t('day.saved')} />
        </>
      )}
    </VoterScreen>
  );
}

import { blocksOf } from '@election-platform/contract/guide-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChoiceRow, Empty, MenuGroup, Row, Section, Text } from '@/components';
import { TranslationNotice } from '@/components/translation-notice';
import { AreaPicker } from '@/features/areas/area-picker';
import { ElectionHero } from '@/features/elections/election-hero';
import { chooseArea, setTicked, useVoterPlan } from '@/features/elections/voter-plan';
import { MyBallots } from './my-ballots';
import { MyStation } from './my-station';
import { PartSource } from './part-text';
import { useVoterElection, VoterScreen } from './voter-screen';

function MyConstituency({ election, constituency, awaitsBallots }) {
  const { t } = useTranslation('guides');
  const { areaIds, accountAreaIds } = useVoterPlan();
  const [picking, setPicking] = useState(false);
  const pick = { onPress: () => setPicking(true) };
  const change = accountAreaIds.includes(constituency?.areaId) ? { href: '/settings/constituencies' } : pick;
  return (
    <Section title={t('day.constituency')}>
      {!constituency && !awaitsBallots && areaIds.length > 0 && <Callout text={t('day.notInElection')} />}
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
      {checklist && <TranslationNotice of={checklist} />}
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
  const { query } = useVoterElection();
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
          <MyStation day={day} />
          <Checklist {...day} />
          <MyBallots day={day} />
          <Callout tone="positive" text={t('day.saved')} />
        </>
      )}
    </VoterScreen>
  );
}

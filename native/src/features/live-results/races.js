import { briefOf } from '@election-platform/contract/live-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section, Segmented } from '@/components';
import { useFollowedRaces } from '@/features/elections/follow-race';
import { useVoterPlan } from '@/features/elections/voter-plan';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { useIsWide } from '@/lib/theme';
import { RaceCard } from './race-card';

const MOST_OWN = 6;

function Grid({ children }) {
  return <View className="-m-1 flex-row flex-wrap">{children}</View>;
}

function Cell({ race }) {
  return (
    <View className={`p-1 ${useIsWide() ? 'w-1/3' : 'w-full'}`}>
      <RaceCard race={race} />
    </View>
  );
}

function OwnRace({ constituencyId }) {
  const { data } = useCall('getResults', { constituencyId });
  useLiveSubject(constituencyId);
  return data ? <Cell race={briefOf(data)} /> : null;
}

/** The races on this person's own ballot, and those that they follow. */
export function OwnRaces({ electionId }) {
  const { t } = useTranslation('liveResults');
  const constituencyIds = useVoterPlan().areaIds.join();
  // Whose ballot it is does not change with each new figure.
  const day = useCall(
    'getElectionDay',
    { constituencyIds, electionId },
    { enabled: constituencyIds !== '', staleTime: 'static' },
  );
  const onBallot = (day.data?.ballots ?? []).map(({ constituency: { id, ...race } }) => ({
    ...race,
    constituencyId: id,
  }));
  const own = [...onBallot, ...useFollowedRaces()].filter((race) => race.electionId === electionId);
  const ids = [...new Set(own.map(({ constituencyId }) => constituencyId))].slice(0, MOST_OWN);
  if (ids.length === 0) return null;
  return (
    <Section title={t('mine')}>
      <Grid>
        {ids.map((id) => (
          <OwnRace key={id} constituencyId={id} />
        ))}
      </Grid>
    </Section>
  );
}

/** A wide window has room for both lists. A phone switches between them. */
export function LatestAndClosest({ live }) {
  const { t } = useTranslation('liveResults');
  const [shown, setShown] = useState('latest');
  const lists = [
    { value: 'latest', label: t('latest') },
    ...(live.closest.length > 1 ? [{ value: 'closest', label: t('closest') }] : []),
  ];
  const cardsOf = (list) => (
    <Grid>
      {live[list].map((race) => (
        <Cell key={race.id} race={race} />
      ))}
    </Grid>
  );
  if (useIsWide() || lists.length === 1) {
    return lists.map(({ value, label }) => (
      <Section key={value} title={label}>
        {cardsOf(value)}
      </Section>
    ));
  }
  return (
    <View className="mt-3 gap-2">
      <Segmented label={t('races')} options={lists} value={shown} onChange={setShown} />
      {cardsOf(shown)}
    </View>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoPost } from '../no-post';
import { countsOf, hrefAt, usePost } from '../use-post';
import { CountForm } from './count-form';

function OwnCount({ post, ballot, askedBooth }) {
  const counts = countsOf(post, ballot);
  const [booth] = useState(Number(askedBooth ?? counts.at(-1)?.booth) || 0);
  return (
    <CountForm
      {...{ post, ballot, booth }}
      electionId={post.duty.election.id}
      earlier={counts.find((count) => (count.booth ?? 0) === booth)}
      onSent={(stationId) => router.dismissTo(hrefAt(post, 'duty', { stationId }))}
    />
  );
}

export function CountScreen() {
  const { t } = useTranslation('counts');
  const { raceId, booth, ...params } = useLocalSearchParams();
  const found = usePost(params);
  const ballot = found.post?.ballots.find(({ id }) => !raceId || id === raceId);
  if (!ballot) return <NoPost found={found} title={t('form.noBallot')} text={t('form.noBallotText')} />;
  return <OwnCount key={ballot.id + booth} post={found.post} ballot={ballot} askedBooth={booth} />;
}

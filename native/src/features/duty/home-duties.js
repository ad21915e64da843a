import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useDuties } from '@/features/station-picker/use-duties';
import { absoluteUrl } from '@/lib/api';
import { CountNotices } from './count-notices';
import { PostCard } from './post-card';
import { RehearsalOffer } from './rehearsal-offer';
import { DAYS_OF_COUNTING, daysLeft, usePost } from './use-post';

function HomeDuty({ duty }) {
  const { post } = usePost({ teamId: duty.teamId, electionId: duty.election.id });
  const symbols = duty.ballots
    .flatMap(({ candidates }) => candidates.flatMap(({ symbolUrl }) => symbolUrl ?? []))
    .join(' ');
  useEffect(() => {
    if (symbols)
      Image.prefetch(
        symbols.split(' ').map((url) => `${absoluteUrl(url)}?small=true`),
        'disk',
      );
  }, [symbols]);
  if (!post) return null;
  return (
    <PostCard post={post} brief>
      {daysLeft(duty) > 0 && <RehearsalOffer post={post} />}
      <CountNotices post={post} />
    </PostCard>
  );
}

export function HomeDuties() {
  const duties = (useDuties().data?.items ?? []).filter((duty) => daysLeft(duty) >= -DAYS_OF_COUNTING);
  return duties.map((duty) => <HomeDuty key={duty.teamId + duty.election.id} duty={duty} />);
}

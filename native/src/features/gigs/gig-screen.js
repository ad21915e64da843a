import { useLocalSearchParams } from 'expo-router';
import { useCall } from '@/lib/query';
import { useUserId } from '@/lib/session';
import { PosterView } from './poster-view';
import { WorkerView } from './worker-view';

export function GigScreen() {
  const { gigId } = useLocalSearchParams();
  const query = useCall('getGig', { gigId });
  const userId = useUserId();
  return query.data && query.data.posterId === userId ? (
    <PosterView gig={query.data} />
  ) : (
    <WorkerView query={query} />
  );
}

import { SplitView } from '@/components';
import { InboxScreen } from '@/features/inbox/inbox-screen';
import { DetailScreen } from './detail-screen';

// The complaint's page uses the inbox's actions, so the two are joined on this side.
export const InboxWithComplaint = () => (
  <SplitView route="/complaints/:id" detail={<DetailScreen />}>
    <InboxScreen />
  </SplitView>
);

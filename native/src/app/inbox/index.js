import { SplitView } from '@/components';
import { onDemand } from '@/components/on-demand';
import { InboxScreen } from '@/features/inbox/inbox-screen';

// It weighs more than the inbox, and only a laptop shows it here.
const Complaint = onDemand(async () => (await import('../complaints/[id]/index')).default);

export default function InboxWithComplaint() {
  return (
    <SplitView route="/complaints/:id" detail={<Complaint />}>
      <InboxScreen />
    </SplitView>
  );
}

import { showFailure } from '@/components/show-failure';
import { discardItem, sendOrQueue } from '@/lib/outbox';

/** For a write that can be undone, the call and input that do so whether or not it ever arrived. */
const UNDOING = {
  createComplaint: ({ id }) => ['deleteComplaint', { complaintId: id, unsent: true }],
  supportComplaint: ({ input }) => ['withdrawSupport', { complaintId: input.complaintId }],
};

const undoingOf = (item) => item.state === 'pending' && UNDOING[item.call]?.(item);

/** When a reply is lost, the server has an item that still shows as pending, or whose next try is refused. */
export const mayOutliveDiscarding = (item) => !undoingOf(item);

/** Removes an item from this device, and where possible from the server too. */
export async function discardEverywhere(item) {
  const undo = undoingOf(item);
  // Queued first and not awaited: it is saved even if the app dies now, and its reply can be a long time coming.
  if (undo) sendOrQueue(...undo).catch(showFailure);
  await discardItem(item);
}

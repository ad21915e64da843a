export const ACTION_ICONS = {
  acknowledge: 'eye',
  assign: 'user-plus',
  respond: 'message-square',
  pass: 'send',
  resolve: 'check-circle',
  reject: 'x-circle',
  duplicate: 'copy',
};

const QUEUED_CALLS = ['respondToPetition', 'respondToPetitions', 'draftInboxAction', 'addInboxNote'];

/** A filter for `useOutbox`: the unsent inbox work on one complaint, alone or in a selection. */
export const queuedOn =
  (complaintId) =>
  ({ call, input }) =>
    QUEUED_CALLS.includes(call) && (input.complaintIds ?? [input.complaintId]).includes(complaintId);

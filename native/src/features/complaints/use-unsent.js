import { useOutbox } from '@/lib/outbox';

/** The complaints that have not reached the server. One that lacks only its photos has. */
export const useUnsentComplaints = () =>
  useOutbox(({ call, state }) => call === 'createComplaint' && state !== 'photos');

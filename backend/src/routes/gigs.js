export {
  acceptGigApplication,
  acceptGigApplications,
  applyForGig,
  declineGigApplication,
  listGigApplications,
  releaseGigWorker,
  withdrawFromGig,
} from '../services/gigs/applications.js';
export { closeGig, createGig, getGig, listGigs, updateGig } from '../services/gigs/gigs.js';

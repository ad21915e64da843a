export {
  acceptGigApplication,
  applyForGig,
  declineGigApplication,
  listGigApplications,
} from '../services/gigs/applications.js';
export { closeGig, createGig, getGig, listGigs } from '../services/gigs/gigs.js';

export { NewGigScreen as default } from '@/features/gigs/new-gig-screen';

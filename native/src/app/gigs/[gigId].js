export { GigScreen as default } from '@/features/gigs/gig-screen';

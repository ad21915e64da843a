export { GigsScreen as default } from '@/features/gigs/gigs-screen';

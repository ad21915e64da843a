export { VoterAccessScreen as default } from '@/features/voters/access-screen';

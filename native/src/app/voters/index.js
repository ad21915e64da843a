export { VotersScreen as default } from '@/features/voters/voters-screen';

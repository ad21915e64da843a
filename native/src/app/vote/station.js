export { WhereScreen as default } from '@/features/guides/where-screen';

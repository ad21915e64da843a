export { VoterImportScreen as default } from '@/features/voters/import-screen';

export { ImportScreen as default } from '@/features/teams/import-screen';

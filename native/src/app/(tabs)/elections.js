export { ElectionsScreen as default } from '@/features/elections/elections-screen';

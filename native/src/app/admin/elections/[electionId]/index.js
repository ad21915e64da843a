export { ElectionSetupScreen as default } from '@/features/admin/election-setup-screen';

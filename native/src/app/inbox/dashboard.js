export { DashboardScreen as default } from '@/features/inbox/dashboard-screen';

export { FailedJobsScreen as default } from '@/features/admin/failed-jobs-screen';

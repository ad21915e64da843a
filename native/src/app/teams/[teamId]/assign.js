export { AssignScreen as default } from '@/features/tasks/assign-screen';

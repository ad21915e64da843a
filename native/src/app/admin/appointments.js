export { AppointmentsScreen as default } from '@/features/admin/appointments-screen';

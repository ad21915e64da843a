export { EditScreen as default } from '@/features/complaints/compose/edit-screen';

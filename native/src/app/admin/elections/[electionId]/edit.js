export { EditElectionScreen as default } from '@/features/admin/election-form';

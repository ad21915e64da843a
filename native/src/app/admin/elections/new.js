export { NewElectionScreen as default } from '@/features/admin/election-form';

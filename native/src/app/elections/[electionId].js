export { ElectionScreen as default } from '@/features/elections/election-screen';

export { BallotScreen as default } from '@/features/admin/ballot-screen';

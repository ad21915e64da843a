export { BurstsScreen as default } from '@/features/moderation/bursts-screen';

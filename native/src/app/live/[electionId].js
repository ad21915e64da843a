export { LiveScreen as default } from '@/features/live-results/live-screen';

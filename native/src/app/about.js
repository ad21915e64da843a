export { AboutScreen as default } from '@/features/elections/about-screen';

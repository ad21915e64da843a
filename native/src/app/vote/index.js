export { GuideScreen as default } from '@/features/guides/guide-screen';

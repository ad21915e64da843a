export { CompareScreen as default } from '@/features/profiles/compare-screen';

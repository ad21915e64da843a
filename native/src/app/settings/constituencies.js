export { ConstituenciesScreen as default } from '@/features/settings/constituencies-screen';

export { ConstituenciesScreen as default } from '@/features/admin/constituencies-screen';

export { HeadquartersScreen as default } from '@/features/headquarters/headquarters-screen';

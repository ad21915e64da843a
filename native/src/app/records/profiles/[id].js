export { PetitionsScreen as default } from '@/features/public-records/petitions-screen';

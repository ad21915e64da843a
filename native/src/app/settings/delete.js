export { DeleteScreen as default } from '@/features/settings/delete-screen';

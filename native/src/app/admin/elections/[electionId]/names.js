export { NamesScreen as default } from '@/features/translations/names-screen';

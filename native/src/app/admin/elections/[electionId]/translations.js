export { TranslationsScreen as default } from '@/features/translations/translations-screen';

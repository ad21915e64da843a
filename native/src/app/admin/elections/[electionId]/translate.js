export { TranslateScreen as default } from '@/features/translations/translate-screen';

export { AlertComposer as default } from '@/features/alerts/alert-composer';

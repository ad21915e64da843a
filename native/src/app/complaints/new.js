export { ComposeScreen as default } from '@/features/complaints/compose/compose-screen';

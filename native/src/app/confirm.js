export { ConfirmScreen as default } from '@/features/accounts/confirm-screen';

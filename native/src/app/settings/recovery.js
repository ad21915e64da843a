export { RecoveryScreen as default } from '@/features/settings/recovery-screen';

export { OperatorScreen as default } from '@/features/admin/operator-screen';

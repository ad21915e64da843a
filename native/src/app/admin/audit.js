export { AuditScreen as default } from '@/features/moderation/audit-screen';

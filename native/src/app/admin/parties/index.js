export { AdminPartiesScreen as default } from '@/features/profiles/admin-lists';

export { AdminProfilesScreen as default } from '@/features/profiles/admin-lists';

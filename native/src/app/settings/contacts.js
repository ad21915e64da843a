export { ContactsScreen as default } from '@/features/settings/contacts-screen';

export { EditPartyScreen as default } from '@/features/profiles/edit-party-screen';

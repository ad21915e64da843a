export { PartyScreen as default } from '@/features/profiles/party-screen';

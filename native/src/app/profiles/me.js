export { MyProfileScreen as default } from '@/features/profiles/my-profile-screen';

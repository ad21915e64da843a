export { TeamSettingsScreen as default } from '@/features/teams/team-settings-screen';

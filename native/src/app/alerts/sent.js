export { SentAlertsScreen as default } from '@/features/alerts/sent-alerts-screen';

export { InboxWithComplaint as default } from '@/features/complaint-page/beside-inbox';

export { BrowseScreen as default } from '@/features/complaints/browse/browse-screen';

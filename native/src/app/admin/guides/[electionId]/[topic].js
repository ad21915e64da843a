export { PartScreen as default } from '@/features/guides/editor/part-screen';

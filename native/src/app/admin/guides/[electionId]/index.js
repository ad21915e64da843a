export { OutlineScreen as default } from '@/features/guides/editor/outline-screen';

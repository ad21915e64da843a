export { DatesEditorScreen as default } from '@/features/guides/editor/dates-editor-screen';

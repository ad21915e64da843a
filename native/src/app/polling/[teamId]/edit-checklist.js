export { ChecklistEditorScreen as default } from '@/features/headquarters/prepare/checklist-editor';

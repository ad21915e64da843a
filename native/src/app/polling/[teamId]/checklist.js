export { ChecklistScreen as default } from '@/features/duty/checklist-screen';

export { BoardScreen as default } from '@/features/tasks/board-screen';

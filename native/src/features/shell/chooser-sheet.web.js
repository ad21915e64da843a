// The draggable sheet would add the gesture and animation libraries to the web build, and it traps no keyboard focus.
export { Sheet as ChooserSheet } from '@/components';

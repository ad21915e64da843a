export { OutsidePage as WebPage } from './outside-page';

export { EnterCountScreen as default } from '@/features/headquarters/station/enter-count-screen';

import { Platform } from 'react-native';
import '../../global.css';
import '@/lib/i18n';
import { keepAppOffline } from '@/lib/offline-shell';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// On a phone, Back from a link that launched the app leads Home. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

// These work offline even in a browser that saves data.
keepAppOffline([
  () => import('./(tabs)/index'),
  () => import('./(tabs)/elections'),
  () => import('./(tabs)/alerts'),
  () => import('./(tabs)/menu'),
  () => import('./reports/new'),
  () => import('./reports/[reportId]'),
  () => import('./complaints/new'),
  () => import('./complaints/[id]/index'),
  () => import('./complaints/index'),
  () => import('./outbox'),
  () => import('./polling/[teamId]/duty'),
  () => import('./polling/[teamId]/checklist'),
  () => import('./polling/[teamId]/count'),
  () => import('./tasks/index'),
  () => import('./tasks/[taskId]/index'),
  () => import('./vote/index'),
  () => import('./vote/day'),
  () => import('./vote/dates'),
  () => import('./vote/station'),
  () => import('./vote/[topic]'),
]);

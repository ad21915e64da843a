import '../../global.css';
import '@/lib/i18n';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

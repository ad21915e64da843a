export { callKey, queryClient, refreshAll } from './client';
export { QueryProvider } from './provider';
export { ScreenReads, useCall, usePagedCall } from './reads';
export { useAction } from './use-action';
export { useShell } from './use-shell';

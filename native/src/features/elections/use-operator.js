import { HOUR } from '@election-platform/contract/limits';
import { useCall, useShell } from '@/lib/query';
import { useUserId } from '@/lib/session';

export function useOperator() {
  const signedIn = Boolean(useUserId());
  const inShell = useShell('operator').data;
  const forVisitor = useCall('getOperator', {}, { staleTime: HOUR, enabled: !signedIn }).data;
  return inShell ?? forVisitor;
}

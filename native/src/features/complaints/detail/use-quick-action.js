import { toast } from '@/components';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';

/** A write with no form to show its failure in. */
export const useQuickAction = (name) =>
  useAction(name, { onError: (error) => toast(errorMessage(error), 'danger') });

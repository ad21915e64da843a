import { toast } from '@/components';
import { errorMessage } from '@/lib/api';

export const showFailure = (error) => toast(errorMessage(error), 'danger');

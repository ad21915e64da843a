import { errorMessage } from '@/lib/api';
import { toast } from './toast';

export const showFailure = (error) => toast(errorMessage(error), 'danger');

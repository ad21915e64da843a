import { HOUR } from '@election-platform/contract/limits';
import { useCall } from '@/lib/query';

export const useOperator = () => useCall('getOperator', {}, { staleTime: HOUR }).data;

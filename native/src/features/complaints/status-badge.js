import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';

const LOOKS = {
  open: { tone: 'neutral' },
  petition: { tone: 'attention', icon: 'users' },
  acknowledged: { tone: 'attention', icon: 'eye' },
  in_progress: { tone: 'positive', icon: 'tool' },
  resolved: { tone: 'positive', icon: 'check' },
  rejected: { tone: 'danger', icon: 'x' },
};

export function ComplaintStatus({ status }) {
  const { t } = useTranslation('complaints');
  return <StatusBadge {...LOOKS[status]} label={t(`status.${status}`)} />;
}

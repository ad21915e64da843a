import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';

export function AlertLabel({ official, campaign = true }) {
  const { t } = useTranslation('alerts');
  return official ? (
    <StatusBadge tone="positive" icon="shield" label={t('official')} />
  ) : (
    <StatusBadge label={t(campaign ? 'campaign' : 'team')} />
  );
}

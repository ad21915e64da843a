import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';

const TONES = { open: 'positive', accepted: 'positive', filled: 'attention', applied: 'attention' };

/** The status of a gig, or of an application. */
export function GigBadge({ status }) {
  const { t } = useTranslation('gigs');
  return status ? <StatusBadge label={t(`status.${status}`)} tone={TONES[status]} /> : null;
}

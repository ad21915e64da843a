import { useTranslation } from 'react-i18next';
import { FeedRow, StatusBadge, Text } from '@/components';
import { formatAge } from '@/lib/format';

export const ROLE_ICONS = { candidate: 'award', organisation: 'pie-chart', observer: 'eye', news: 'tv' };
const TONES = { pending: 'attention', approved: 'positive', rejected: 'danger' };

export function RequestRow({ request, title, href }) {
  const { t } = useTranslation('accounts');
  const role = t(`common:roles.${request.role}`);
  const detail = [title && role, request.orgName, request.constituencyName].filter(Boolean).join(' · ');
  return (
    <FeedRow
      icon={ROLE_ICONS[request.role]}
      title={title ?? role}
      detail={detail}
      meta={formatAge(request.createdAt)}
      href={href}
    >
      <StatusBadge label={t(`requests.status.${request.status}`)} tone={TONES[request.status]} />
      {request.reason && <Text className="w-full">{request.reason}</Text>}
    </FeedRow>
  );
}

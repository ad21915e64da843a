import { useTranslation } from 'react-i18next';
import { Avatar, FeedRow, StatusBadge } from '@/components';

export function AccountRow({ account, href }) {
  const { t } = useTranslation('accounts');
  const contacts = [account.phone, account.email].filter(Boolean).join(' · ');
  return (
    <FeedRow
      left={<Avatar name={account.name} />}
      title={account.name}
      detail={contacts || t('users.noContact')}
      href={href}
    >
      {account.suspended && <StatusBadge tone="danger" label={t('users.suspended')} />}
      {account.roles.slice(1).map((role) => (
        <StatusBadge key={role} tone="positive" label={t(`common:roles.${role}`)} />
      ))}
    </FeedRow>
  );
}

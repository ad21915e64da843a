import { useTranslation } from 'react-i18next';
import { Card, PagedList, Screen, Text } from '@/components';
import { formatDateTime } from '@/lib/format';
import { usePagedCall } from '@/lib/query';

function Entry({ entry }) {
  const { t } = useTranslation('moderation');
  // An action is `subject.verb`, and a third part names a role.
  const [subject, verb, role] = entry.action.split('.');
  const values = { role: role && t(`common:roles.${role}`), defaultValue: entry.action };
  return (
    <Card role="article">
      <Text variant="strong">{t(`audit.actions.${subject}.${verb}`, values)}</Text>
      {entry.subjectName && <Text>{entry.subjectName}</Text>}
      {entry.reason && <Text tone="muted">{t('reason', { reason: entry.reason })}</Text>}
      <Text variant="caption" tone="muted">
        {[entry.actorName ?? t('audit.noActor'), formatDateTime(entry.createdAt)].join(' · ')}
      </Text>
    </Card>
  );
}

function AuditLog() {
  const { t } = useTranslation('moderation');
  return (
    <PagedList
      query={usePagedCall('listAuditEntries', {}, { persist: false })}
      empty={{ icon: 'book', title: t('audit.empty') }}
      renderItem={({ item }) => <Entry entry={item} />}
    />
  );
}

export function AuditScreen() {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={t('audit.title')} access={['admin']} scroll={false}>
      <AuditLog />
    </Screen>
  );
}

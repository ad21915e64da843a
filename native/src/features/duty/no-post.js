import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Screen } from '@/components';

/** What a member's screen shows until it has its station. `found` is from `usePost`; the rest are `Empty`'s props. */
export function NoPost({ found: { query, isOver, duty }, children, ...empty }) {
  const { t } = useTranslation('polling');
  const shown = isOver
    ? {
        title: t('errors.rehearsal_over'),
        action: { label: t('duty.title'), href: `/polling/${duty.teamId}/duty?rehearsal=false` },
      }
    : empty;
  return (
    <Screen access="user" title={t('duty.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{() => <Empty icon="map-pin" {...shown} />}</QueryState>
      {!isOver && children}
    </Screen>
  );
}

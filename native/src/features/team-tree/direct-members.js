import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row } from '@/components';
import { usePagedCall } from '@/lib/query';
import { memberHref } from '@/features/teams/links';

export function DirectMembers({ teamId, memberId }) {
  const { t } = useTranslation('teams');
  const query = usePagedCall('listMembers', { teamId, under: memberId, limit: 10 });
  return (
    <>
      <MenuGroup title={t('member.under')}>
        {query.items.map(({ id, name, areaName, status }) => (
          <Row
            key={id}
            label={name}
            hint={status === 'pending' ? t('notJoined') : areaName}
            href={memberHref(teamId, id)}
          />
        ))}
      </MenuGroup>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('member.more')}
          busy={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </>
  );
}

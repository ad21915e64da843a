import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components';
import { memberHref } from '@/features/teams/links';
import { formatAge, formatNumber } from '@/lib/format';
import { isMirrored } from '@/lib/i18n/layout';
import { MoreRow, MOST_INDENTS } from './member-row';

const INDENT = 20;

function Name({ member, depth = 0, open, onToggle }) {
  const { t } = useTranslation('teams');
  const { id, name, directCount, isManager } = member;
  return (
    <View
      className="flex-row items-center gap-1"
      style={{ paddingStart: Math.min(depth, MOST_INDENTS) * INDENT }}
    >
      {onToggle && (
        <View className="-my-3 -ms-3 h-11 w-11">
          {directCount > 0 && (
            <Tappable
              aria-label={t('tree.branch', { name, count: directCount })}
              aria-expanded={open}
              onPress={() => onToggle(id, !open)}
              className="flex-1 items-center justify-center"
            >
              <Icon name={open ? 'chevron-down' : 'chevron-right'} tone="positive" />
            </Tappable>
          )}
        </View>
      )}
      <View className="flex-1">
        <Text variant={directCount ? 'strong' : 'body'} numberOfLines={2}>
          {name}
        </Text>
        {isManager && (
          <Text variant="caption" tone="muted">
            {t('roles.manager')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What makes a `PagedList` of `{ member }` rows a table. With `onToggle` it is a tree, which the side arrows fold. */
export function useMemberTable(onToggle) {
  const { t } = useTranslation('teams');
  const column = (key, valueOf, look) => ({
    key,
    title: t(`table.${key}`),
    render: ({ member }) => member && valueOf(member),
    ...look,
  });
  const overdue = ({ branchOverdueTasks: count }) =>
    count ? (
      <Text variant="strong" tone="danger">
        {formatNumber(count)}
      </Text>
    ) : null;
  function lastReport({ invitation, lastReportAt }) {
    if (!invitation)
      return <Text tone="muted">{lastReportAt ? formatAge(lastReportAt) : t('tree.noReport')}</Text>;
    const isOpen = invitation === 'open';
    return (
      <Text tone={isOpen ? 'attention' : 'danger'}>
        {isOpen ? t('notJoined') : t(`invitation.${invitation}`)}
      </Text>
    );
  }

  const columns = [
    {
      key: 'name',
      title: t('table.name'),
      flex: 3.5,
      render: (row) => (row.member ? <Name {...row} onToggle={onToggle} /> : <MoreRow {...row} depth={0} />),
    },
    column('area', ({ areaName }) => areaName, { flex: 2, minor: true }),
    onToggle
      ? column('contact', ({ phone, email }) => <Text numberOfLines={1}>{phone ?? email}</Text>, {
          flex: 2.5,
          minor: true,
        })
      : column('lead', ({ leadName }) => leadName, { flex: 2.5, minor: true }),
    column('lastReport', lastReport, { flex: 2 }),
    column('people', ({ branchCount }) => branchCount || null, { numeric: true, minor: true }),
    column('open', ({ branchOpenTasks }) => branchOpenTasks, { numeric: true, flex: 1.2 }),
    column('overdue', overdue, { numeric: true, flex: 1.2 }),
  ];

  const foldByKey =
    (id) =>
    ({ key }) => {
      if (key === 'ArrowLeft' || key === 'ArrowRight')
        onToggle?.(id, (key === 'ArrowRight') !== isMirrored());
    };
  const targetOf = ({ member }) =>
    member && { href: memberHref(member.teamId, member.id), onKeyDown: foldByKey(member.id) };
  return { label: t('team.everyone'), columns, targetOf };
}

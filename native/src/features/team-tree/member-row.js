import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Fact, Icon, Tappable, Text } from '@/components';
import { memberHref } from '@/features/teams/links';
import { formatAge, formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';

// Deeper levels stop moving right, or a phone would have no room left for their names.
export const MOST_INDENTS = 5;

function Indented({ depth, children }) {
  return (
    <View className="flex-row">
      {Array.from({ length: Math.min(depth, MOST_INDENTS) }, (_, level) => (
        <View key={level} className="ms-1.5 w-2.5 border-s-2 border-disabled" />
      ))}
      <View className="flex-1 pb-1.5">{children}</View>
    </View>
  );
}

function Facts({ member }) {
  const { t } = useTranslation('teams');
  const { invitation, branchOpenTasks: openTasks, branchOverdueTasks: overdueTasks, lastReportAt } = member;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {invitation && (
        <Fact
          icon="mail"
          tone={invitation === 'open' ? 'attention' : 'danger'}
          text={t(`invitation.${invitation}`)}
        />
      )}
      {(!invitation || openTasks > 0) && (
        <Fact icon="check-square" text={t('tree.open', { count: openTasks })} />
      )}
      {overdueTasks > 0 && (
        <Fact icon="clock" tone="danger" text={t('tree.overdue', { count: overdueTasks })} />
      )}
      {!invitation && (
        <Fact icon="radio" text={lastReportAt ? formatAge(lastReportAt) : t('tree.noReport')} />
      )}
    </View>
  );
}

/** Without `onToggle` the row stands outside the tree, so it names its lead. */
export function MemberRow({ member, depth = 0, open, onToggle }) {
  const { t } = useTranslation('teams');
  const { id, teamId, name, areaName, leadName, directCount } = member;
  const namesLead = leadName && (!onToggle || depth > MOST_INDENTS);
  const about = [
    member.isManager && t('roles.manager'),
    areaName,
    namesLead && t('tree.under', { name: leadName }),
  ].filter(Boolean);
  return (
    <Indented depth={depth}>
      <View className="flex-row rounded-2xl bg-card">
        <Tappable
          href={memberHref(teamId, id)}
          className="min-h-[60px] flex-1 justify-center gap-0.5 py-2.5 ps-4 pe-2"
        >
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {about.length > 0 && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {about.join(' · ')}
            </Text>
          )}
          <Facts member={member} />
        </Tappable>
        {onToggle && directCount > 0 && (
          <Tappable
            aria-label={t('tree.branch', { name, count: directCount })}
            aria-expanded={open}
            onPress={() => onToggle(id, !open)}
            className="my-2 min-w-14 items-center justify-center border-s border-line px-2"
          >
            <Text variant="label" tone="positive">
              {formatNumber(directCount)}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="positive" />
          </Tappable>
        )}
      </View>
    </Indented>
  );
}

/** Stands where a branch goes on. The list draws only what is near the screen, so being drawn asks for the rest. */
export function MoreRow({ more: { loadMore, error }, depth }) {
  const { t } = useTranslation('teams');
  const colors = useColors();
  useEffect(() => {
    if (!error) loadMore?.();
  }, [loadMore, error]);
  return (
    <Indented depth={depth}>
      {error ? (
        <Button
          small
          variant="secondary"
          icon="refresh-cw"
          label={t(error.offline ? 'tree.offline' : 'tree.failed')}
          onPress={loadMore}
        />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.positive} style={{ height: 60 }} />
      )}
    </Indented>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, QueryState, Screen, StatusBadge, Text } from '@/components';
import { MemberReports } from '@/features/reports/member-reports';
import { MemberTasks } from '@/features/tasks/member-tasks';
import { formatAge } from '@/lib/format';
import { useCall } from '@/lib/query';
import { composeMessage, dial } from '@/lib/share';
import { Chain } from './chain';
import { DirectMembers } from './direct-members';
import { MemberActions, Permissions } from './member-actions';
import { MemberInvitation } from './member-invitation';

function Identity({ member }) {
  const { t } = useTranslation('teams');
  const { name, areaName, phone, email, branchCount, lastReportAt, isMe } = member;
  const facts = [areaName, branchCount > 0 && t('member.leads', { count: branchCount })].filter(Boolean);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1 gap-0.5">
          {facts.length > 0 && <Text variant="strong">{facts.join(' · ')}</Text>}
          <Text tone="muted" selectable>
            {[phone, email].filter(Boolean).join('\n')}
          </Text>
          {lastReportAt && (
            <Text variant="caption" tone="muted">
              {t('member.lastReport', { age: formatAge(lastReportAt) })}
            </Text>
          )}
          {member.isManager && <StatusBadge tone="positive" label={t('roles.manager')} />}
        </View>
      </View>
      {!isMe && (
        <View className="flex-row flex-wrap gap-2">
          {phone && (
            <Button
              small
              className="grow"
              variant="secondary"
              icon="phone"
              label={t('member.call')}
              onPress={() => dial(phone)}
            />
          )}
          <Button
            small
            className="grow"
            variant="secondary"
            icon={phone ? 'message-square' : 'mail'}
            label={t('member.message')}
            onPress={() => composeMessage({ phone, email, body: '' })}
          />
        </View>
      )}
    </Card>
  );
}

export function MemberScreen() {
  const { t } = useTranslation('teams');
  const { teamId, memberId } = useLocalSearchParams();
  const query = useCall('getMember', { teamId, memberId });
  const assign = (
    <Button
      icon="plus"
      label={t('tasks:assign.title')}
      href={`/teams/${teamId}/assign?memberId=${memberId}`}
    />
  );
  return (
    <Screen
      access="user"
      title={query.data?.name ?? t('roles.member')}
      onRefresh={query.refetch}
      footer={query.data && assign}
    >
      <QueryState query={query}>
        {(member) => (
          <>
            <Identity member={member} />
            {member.invitation && <MemberInvitation member={member} />}
            <MemberTasks teamId={teamId} memberId={memberId} />
            {member.userId && <MemberReports teamId={teamId} memberId={memberId} />}
            {member.directCount > 0 && <DirectMembers teamId={teamId} memberId={memberId} />}
            <Chain teamId={teamId} chain={member.chain} title={t('chain.theirs')} />
            {member.can.grant && <Permissions member={member} />}
            <MemberActions member={member} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

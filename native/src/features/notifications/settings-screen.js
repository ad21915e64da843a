import { TOPICS } from '@election-platform/contract/notice-topics';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Callout, MenuGroup, QueryState, Row, Screen, Section, Text, Toggle } from '@/components';
import { showFailure } from '@/components/show-failure';
import { openEmergencySettings } from '@/lib/push';
import { callKey, queryClient, useAction, useCall } from '@/lib/query';
import { PushOffer } from './push-offer';
import { TOPIC_ICONS } from './topic-icons';
import { usePushStatus } from './use-push-status';

const onSuccess = (settings) => queryClient.setQueryData(callKey('getNotificationSettings'), settings);

function TopicToggle({ topic, saved }) {
  const { t } = useTranslation('notifications');
  const update = useAction('updateNotificationSettings', {
    onSuccess,
    onError: showFailure,
    scope: { id: 'toggles' },
  });
  return (
    <Toggle
      icon={TOPIC_ICONS[topic]}
      label={t(`topics.${topic}`)}
      value={update.isPending ? update.variables.push[topic] : saved}
      onChange={(on) => update.mutate({ push: { [topic]: on } })}
    />
  );
}

function MutedSender({ sender }) {
  const { t } = useTranslation('notifications');
  const unmute = useAction('unmuteSender', { onError: showFailure });
  const button = (
    <Button
      small
      variant="secondary"
      label={t('settings.unmute')}
      aria-label={t('settings.unmuteNamed', { name: sender.name })}
      busy={unmute.isPending}
      onPress={() => unmute.mutate({ senderId: sender.id })}
    />
  );
  return <Row icon="volume-x" label={sender.name} right={button} />;
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const settings = useCall('getNotificationSettings');
  const { status } = usePushStatus();
  return (
    <Screen title={t('settings.title')} access="user" onRefresh={settings.refetch}>
      <PushOffer />
      {status === 'unavailable' && <Callout text={t('settings.unavailable')} />}
      {status === 'on' && Platform.OS === 'android' && (
        <MenuGroup>
          <Row
            icon="moon"
            label={t('settings.doNotDisturb')}
            hint={t('settings.doNotDisturbHint')}
            onPress={openEmergencySettings}
          />
        </MenuGroup>
      )}
      <QueryState query={settings}>
        {({ push, mutedSenders }) => (
          <>
            <Section title={t('settings.push')}>
              <MenuGroup>
                {TOPICS.map((topic) => (
                  <TopicToggle key={topic} topic={topic} saved={push[topic]} />
                ))}
              </MenuGroup>
              <Text variant="caption" tone="muted" className="px-1">
                {t('settings.always')}
              </Text>
            </Section>
            <MenuGroup title={t('settings.muted')}>
              {mutedSenders.map((sender) => (
                <MutedSender key={sender.id} sender={sender} />
              ))}
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

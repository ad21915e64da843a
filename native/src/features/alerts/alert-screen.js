import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, QueryState, Screen, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { Translated } from '@/components/translation-notice';
import { ContentMenu } from '@/features/moderation/content-menu';
import { formatDateTime, formatNumber } from '@/lib/format';
import { useAction, useCall } from '@/lib/query';
import { AlertLabel } from './alert-label';

function Muting({ alert: { id, senderId, senderName: name, muted } }) {
  const { t } = useTranslation('alerts');
  const confirm = useConfirm();
  const mute = useAction('muteSender', { onError: showFailure });
  const unmute = useAction('unmuteSender', { onError: showFailure });

  async function askToMute() {
    const question = { title: t('mute.title', { name }), text: t('mute.text'), action: t('mute.action') };
    if (await confirm({ ...question, icon: 'volume-x' })) mute.mutate({ alertId: id });
  }

  if (!muted) {
    return (
      <Button
        variant="secondary"
        icon="volume-x"
        label={t('mute.open')}
        busy={mute.isPending}
        onPress={askToMute}
      />
    );
  }
  return (
    <Callout text={t('mute.done', { name })}>
      <Button
        small
        variant="secondary"
        label={t('mute.undo')}
        busy={unmute.isPending}
        onPress={() => unmute.mutate({ senderId })}
      />
    </Callout>
  );
}

export function AlertScreen() {
  const { t } = useTranslation('alerts');
  const { alertId } = useLocalSearchParams();
  const query = useCall('getAlert', { alertId });
  // Only its sender is told how many an alert reached.
  const menu = query.data?.audienceSize === null && (
    <ContentMenu kind="alert" id={alertId} blockable={!query.data.official} />
  );
  return (
    <Screen title={t('title')} access="user" actions={menu}>
      <QueryState query={query}>
        {(alert) => (
          <>
            <Card>
              <AlertLabel official={alert.official} campaign={alert.campaign} />
              <Text variant="heading" level={2}>
                {alert.senderName ?? t('officialSender')}
              </Text>
              {alert.hidden && <Text tone="attention">{t('hidden')}</Text>}
              {alert.text !== '' && (
                <Translated record={alert}>{({ text }) => <Text selectable>{text}</Text>}</Translated>
              )}
              <Text variant="caption" tone="muted">
                {t('sentTo', { name: alert.targetName, time: formatDateTime(alert.sentAt) })}
              </Text>
              {alert.audienceSize !== null && (
                <Text variant="caption" tone="muted">
                  {t('people', { count: alert.audienceSize, number: formatNumber(alert.audienceSize) })}
                </Text>
              )}
            </Card>
            {alert.canMute && <Muting alert={alert} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, StatusBadge, Text } from '@/components';
import { useCall } from '@/lib/query';
import { hrefOfPage } from './links';
import { ReasonButton } from './reason-button';

/** One thing of the reader's that was hidden, with their one appeal. `linked` names its page and leads there. */
export function HiddenItem({ notice: { id, kind, page, reason, appeal }, linked }) {
  const { t } = useTranslation('moderation');
  return (
    <Callout tone="danger" title={t(`notices.hidden.${kind}`)} text={linked && page?.title}>
      <Text>{t('reason', { reason })}</Text>
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        {appeal === 'possible' && (
          <ReasonButton name="appeal" icon="rotate-ccw" call="appealDecision" input={{ caseId: id }} />
        )}
        {['waiting', 'used'].includes(appeal) && (
          <View>
            <StatusBadge label={t(`appeal.${appeal}`)} />
          </View>
        )}
        {linked && page && (
          <Button
            small
            variant="secondary"
            className="grow"
            label={t('notices.openPage')}
            href={hrefOfPage(page)}
          />
        )}
      </View>
    </Callout>
  );
}

/** Tells the reader why a moderator hid something of theirs on this page. */
export function ModerationNotice({ pageId }) {
  const { data } = useCall('listModerationNotices', { pageId });
  return (data?.items ?? []).map((notice) => <HiddenItem key={notice.id} notice={notice} />);
}

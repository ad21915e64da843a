import { useTranslation } from 'react-i18next';
import { Callout, FeedRow, MenuGroup, PagedList, Row, Screen, Text } from '@/components';
import { formatAge, formatDay } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { hrefOfPage, KIND_ICONS } from './links';

export function NoticesScreen() {
  const { t } = useTranslation('moderation');
  const notices = usePagedCall('listModerationNotices');
  const suspension = notices.firstPage?.suspension;
  const header = suspension && (
    <Callout
      tone="danger"
      title={t('notices.suspended', { day: formatDay(suspension.createdAt) })}
      text={t('reason', { reason: suspension.reason })}
    >
      <Text>{t('notices.suspendedText')}</Text>
    </Callout>
  );
  const footer = (suspension || notices.items.length > 0) && (
    <MenuGroup>
      <Row icon="mail" label={t('notices.mistake')} hint={t('notices.mistakeHint')} href="/about" />
    </MenuGroup>
  );
  return (
    <Screen title={t('notices.title')} access="user" scroll={false}>
      <PagedList
        query={notices}
        header={header}
        footer={footer}
        empty={{ icon: 'shield', title: t('notices.empty') }}
        renderItem={({ item }) => (
          <FeedRow
            icon={KIND_ICONS[item.kind]}
            tone="danger"
            title={t(`notices.hidden.${item.kind}`)}
            detail={item.page?.title}
            meta={formatAge(item.createdAt)}
            href={hrefOfPage(item.page)}
          >
            <Text className="shrink">{t('reason', { reason: item.reason })}</Text>
          </FeedRow>
        )}
      />
    </Screen>
  );
}

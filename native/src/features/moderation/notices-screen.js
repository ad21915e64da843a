import { useTranslation } from 'react-i18next';
import { MenuGroup, PagedList, Row, Screen } from '@/components';
import { usePagedCall } from '@/lib/query';
import { HiddenItem } from './moderation-notice';
import { SuspensionCallout } from './suspension';

export function NoticesScreen() {
  const { t } = useTranslation('moderation');
  const notices = usePagedCall('listModerationNotices');
  const { suspension, namelessSuspension } = notices.firstPage ?? {};
  const header = (suspension || namelessSuspension) && (
    <>
      <SuspensionCallout name="suspended" suspension={suspension} />
      <SuspensionCallout name="nameless" suspension={namelessSuspension} />
    </>
  );
  const footer = header && (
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
        renderItem={({ item }) => <HiddenItem key={item.id} linked notice={item} />}
      />
    </Screen>
  );
}

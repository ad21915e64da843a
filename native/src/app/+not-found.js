import { useTranslation } from 'react-i18next';
import { Empty, Screen } from '@/components';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')}>
      <Empty
        icon="compass"
        title={t('notFound.heading')}
        text={t('notFound.text')}
        action={{ label: t('notFound.action'), href: '/' }}
      />
    </Screen>
  );
}

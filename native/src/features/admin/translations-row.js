import { useTranslation } from 'react-i18next';
import { Row, StatusBadge } from '@/components';
import { useFreshCall } from './frames';

/** Leads to an election's translations, and warns whoever changed an original that some are now out of date. */
export function TranslationsRow({ electionId }) {
  const { t } = useTranslation('translations');
  const texts = useFreshCall('getTranslations', { electionId }).data?.texts ?? [];
  const isBehind = texts.some(({ translations }) => translations.some(({ state }) => state === 'outdated'));
  return (
    <Row
      icon="globe"
      label={t('title')}
      hint={t('hint')}
      right={isBehind ? <StatusBadge tone="danger" label={t('state.outdated')} /> : undefined}
      href={`/admin/elections/${electionId}/translations`}
    />
  );
}

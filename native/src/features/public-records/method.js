import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '@/components';
import { DownloadButton } from '@/components/download';
import { FIGURES } from './links';

/** How the figures are counted, with the download that carries the same words. Takes `DownloadButton`'s props. */
export function Method(download) {
  const { t } = useTranslation('publicRecords');
  return (
    <Section title={t('methodTitle')}>
      <Card>
        {['source', ...FIGURES].map((part) => (
          <Text key={part} tone="muted">
            {t(`method.${part}`)}
          </Text>
        ))}
      </Card>
      <DownloadButton label={t('download')} {...download} />
    </Section>
  );
}

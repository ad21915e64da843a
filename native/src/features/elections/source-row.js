import { useTranslation } from 'react-i18next';
import { Icon, Row } from '@/components';
import { absoluteUrl } from '@/lib/api';
import { currentLanguage } from '@/lib/i18n';
import { openWebPage } from '@/lib/share';

export function LinkRow({ url, ...row }) {
  if (!url) return <Row {...row} />;
  return (
    <Row
      role="link"
      onPress={() => openWebPage(url)}
      right={<Icon name="external-link" tone="faint" />}
      {...row}
    />
  );
}

export function SourceRow({ of: { sourceName, sourceUrl }, hint }) {
  const { t } = useTranslation('elections');
  const name = sourceName ?? sourceUrl;
  return (
    <LinkRow
      icon="link"
      label={name ? t('source.named', { name }) : t('source.none')}
      hint={hint}
      url={sourceUrl}
    />
  );
}

/** Opens the script-free page of the same facts. */
export function PlainPageRow({ path = '' }) {
  const { t } = useTranslation('elections');
  return (
    <LinkRow
      icon="align-left"
      label={t('plain.label')}
      hint={t('plain.hint')}
      url={absoluteUrl(`/plain${path}?lang=${currentLanguage()}`)}
    />
  );
}

import { CODE_PAGES } from '@election-platform/contract/tables';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Callout } from './callout';
import { MenuGroup, Row } from './rows';
import { Text } from './text';

const LIKELIEST = 4;

/** After a file is refused as not Unicode, shows a name from it under each likely code page. Otherwise nothing. */
export function EncodingChoice({ error, onChoose }) {
  const { t } = useTranslation('tables');
  const [showsAll, setShowsAll] = useState(false);
  if (error?.code !== 'not_unicode') return null;
  const { encodings } = error.body;
  const shown = showsAll ? encodings : encodings.slice(0, LIKELIEST);
  const nameOf = (encoding) =>
    CODE_PAGES[encoding]
      ? t('encoding.page', { encoding, script: t(`scripts.${CODE_PAGES[encoding]}`) })
      : encoding;
  return (
    <>
      <Callout role="alert" tone="attention" title={t('encoding.title')} text={t('encoding.text')} />
      <MenuGroup>
        {shown.map(({ encoding, sample }) => (
          <Row key={encoding} label={sample} hint={nameOf(encoding)} onPress={() => onChoose(encoding)} />
        ))}
      </MenuGroup>
      {shown.length < encodings.length ? (
        <Button variant="quiet" label={t('encoding.more')} onPress={() => setShowsAll(true)} />
      ) : (
        <Text tone="muted" className="px-1">
          {t('encoding.none')}
        </Text>
      )}
    </>
  );
}

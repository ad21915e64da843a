import { originalOf } from '@election-platform/contract/translation-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Callout } from './callout';
import { Text } from './text';

/** Says that an official text is the original, or that no person has checked its translation. */
export function TranslationNotice({ of: { translation = 'current' }, small }) {
  const { t } = useTranslation('translations');
  if (translation === 'current') return null;
  const text = t(`notice.${translation}`);
  if (!small) return <Callout text={text} />;
  return (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
}

/** Draws an official text through `children(record)`, under its notice, and lets the reader turn to the original. */
export function Translated({ record, children }) {
  const { t } = useTranslation('translations');
  const [isOriginal, setIsOriginal] = useState(false);
  const isTranslated = ['current', 'model'].includes(record.translation);
  return (
    <>
      {!(isTranslated && isOriginal) && <TranslationNotice of={record} />}
      {children(isOriginal ? originalOf(record) : record)}
      {isTranslated && (
        <Button
          small
          variant="quiet"
          icon="globe"
          label={t(isOriginal ? 'showTranslation' : 'showOriginal')}
          onPress={() => setIsOriginal(!isOriginal)}
        />
      )}
    </>
  );
}

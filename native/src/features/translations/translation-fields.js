import { LANGUAGES } from '@election-platform/contract/languages';
import { TEXT_FIELDS } from '@election-platform/contract/translation-rules';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text, TextField } from '@/components';

function Quote({ label, text, tone }) {
  return (
    <Card className="gap-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable tone={tone}>
        {text}
      </Text>
    </Card>
  );
}

/** The inputs for one language of any official text, each under its `original`. Their names start with `prefix`. */
export function TranslationFields({ control, prefix = '', kind, language, original, translatedFrom = {} }) {
  const { t } = useTranslation('translations');
  return Object.keys(original ?? TEXT_FIELDS[kind]).map((field) => (
    <Fragment key={field}>
      {original && <Quote label={t('original')} text={original[field]} />}
      {field in translatedFrom && translatedFrom[field] !== original[field] && (
        <Quote label={t('formerOriginal')} text={translatedFrom[field]} tone="muted" />
      )}
      <TextField
        control={control}
        name={prefix + field}
        label={t(`field.${field}`, { language: LANGUAGES[language]?.name ?? language })}
        multiline={field !== 'title'}
        maxLength={TEXT_FIELDS[kind][field]}
        {...(field === 'body' && { style: { minHeight: 240 } })}
      />
    </Fragment>
  ));
}

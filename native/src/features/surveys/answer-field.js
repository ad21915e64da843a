import { LONGEST_ANSWER, SCALE } from '@election-platform/contract/survey-rules';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '@/components';

export function AnswerField({ question: { kind, options }, ...field }) {
  const { t } = useTranslation('surveys');
  const label = t(`answer.how.${kind}`);
  if (kind === 'text')
    return (
      <TextField label={label} hint={t('answer.wordsHint')} {...field} multiline maxLength={LONGEST_ANSWER} />
    );
  const choices =
    kind === 'scale'
      ? SCALE.map((value) => ({ value, label: t(`answer.scale.${value}`) }))
      : options.map((value) => ({ value, label: value }));
  return (
    <ChoiceField label={label} {...field} layout="list" multiple={kind === 'multiple'} options={choices} />
  );
}

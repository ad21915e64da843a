import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components';
import { useNamelessSuspension } from '@/features/moderation/suspension';
import { describeProblem } from '@/lib/api/errors';

export function HideNameField({ control }) {
  const { t } = useTranslation('complaints');
  const hint = useNamelessSuspension()
    ? describeProblem('nameless_posting_stopped')
    : t('fields.hideNameHint');
  return (
    <SwitchField control={control} name="hideName" icon="eye-off" label={t('fields.hideName')} hint={hint} />
  );
}

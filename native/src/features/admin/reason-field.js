import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';

export function ReasonField({ control }) {
  const { t } = useTranslation('admin');
  return (
    <TextField
      control={control}
      name="reason"
      label={t('reason')}
      hint={t('reasonHint')}
      multiline
      maxLength={500}
    />
  );
}

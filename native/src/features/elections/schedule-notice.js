import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';

export function ScheduleNotice({ election, constituency }) {
  const { t } = useTranslation('elections');
  const changed = [election, constituency].find((record) => record && record.schedule !== 'scheduled');
  if (!changed) return null;
  return (
    <Callout
      tone={changed.schedule === 'cancelled' ? 'danger' : 'attention'}
      title={t(`scheduleNotice.${changed.schedule}.title`, { name: changed.title ?? changed.name })}
      text={t(`scheduleNotice.${changed.schedule}.text`)}
    />
  );
}

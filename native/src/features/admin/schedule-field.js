import { SCHEDULES } from '@election-platform/contract/election-records';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components';

export function ScheduleField({ control }) {
  const { t } = useTranslation('admin');
  const options = SCHEDULES.map((value) => ({ value, label: t(`schedule.${value}`) }));
  return <ChoiceField control={control} name="schedule" label={t('schedule.label')} options={options} />;
}

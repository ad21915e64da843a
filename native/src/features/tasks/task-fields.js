import { getCalendars } from 'expo-localization';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, TextField } from '@/components';
import { StationField } from '@/features/station-picker/station-field';

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? undefined;

/** The fields that assigning and editing share. */
export function TaskFields({ control, teamId, station, areaHint }) {
  const { t } = useTranslation('tasks');
  const { field: due } = useController({ control, name: 'due' });
  return (
    <>
      <TextField control={control} name="title" label={t('fields.title')} maxLength={120} />
      <TextField
        control={control}
        name="instructions"
        label={t('fields.instructions')}
        multiline
        maxLength={2000}
      />
      <DateField
        control={control}
        name="due"
        label={t('fields.due')}
        hint={t('fields.dueHint')}
        minimum={new Date()}
      />
      {due.value ? (
        <Button
          small
          variant="quiet"
          className="-my-2 self-start"
          label={t('fields.noDue')}
          onPress={() => due.onChange('')}
        />
      ) : null}
      <TextField control={control} name="area" label={t('fields.area')} hint={areaHint} maxLength={100} />
      <StationField control={control} teamId={teamId} known={station} />
    </>
  );
}

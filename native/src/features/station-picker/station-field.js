import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components';

/** Sets a form's `stationId`. `known` is the `{ id, name }` that it starts with. */
export function StationField({ control, known }) {
  const { t } = useTranslation('teams');
  if (!known?.id) return null;
  const options = [{ value: known.id, label: known.name }];
  return <ChoiceField control={control} name="stationId" label={t('station')} options={options} clearable />;
}

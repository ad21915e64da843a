import { useTranslation } from 'react-i18next';
import { Callout, ChoiceField, LocationField, TextField } from '@/components';
import { categoryOptions } from '../categories';
import { PinField } from './pin-field';
import { usePositionCheck } from './use-position-check';

export function ProblemFields({ control }) {
  const { t } = useTranslation('complaints');
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        hint={t('fields.titleHint')}
        maxLength={120}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('fields.category')}
        options={categoryOptions(t)}
      />
      <TextField
        control={control}
        name="body"
        multiline
        label={t('fields.body')}
        hint={t('fields.bodyHint')}
        maxLength={2000}
      />
    </>
  );
}

export function PlaceFields({ control, area }) {
  const { doubt } = usePositionCheck(control, area);
  const { t } = useTranslation('complaints');
  return (
    <>
      <TextField
        control={control}
        name="place"
        label={t('fields.place')}
        hint={t('fields.placeHint')}
        maxLength={200}
      />
      <LocationField control={control} hint={t('fields.locationHint')} />
      <PinField control={control} areaId={area.id} />
      {doubt && <Callout role="status" tone="attention" {...doubt} />}
    </>
  );
}

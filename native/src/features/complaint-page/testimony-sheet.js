import { LONGEST_TESTIMONY } from '@election-platform/contract/supports';
import { useTranslation } from 'react-i18next';
import { PhotosField, Sheet, SubmitButton, TextField, toast } from '@/components';
import { HideNameField } from '@/features/complaints/hide-name-field';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { uploadPhotos } from './upload-photos';

/** It stays mounted while closed, so that what was typed is kept. */
export function TestimonySheet({ complaintId, open, onClose }) {
  const { t } = useTranslation('supports');
  const form = useCallForm('addTestimony', {
    defaultValues: { complaintId, text: '', photos: [], hideName: true },
  });
  const add = useAction('addTestimony');
  const { control } = form;

  const send = form.submit(async (input, { photos }) => {
    await add.mutateAsync({ ...input, photoUrls: await uploadPhotos(photos) });
    toast(t('testimony.done'));
    form.reset();
    onClose();
  });

  const footer = <SubmitButton form={form} label={t('testimony.send')} onPress={send} />;
  return (
    <Sheet open={open} onClose={onClose} title={t('testimony.add')} footer={footer}>
      <TextField
        control={control}
        name="text"
        multiline
        maxLength={LONGEST_TESTIMONY}
        label={t('testimony.label')}
        hint={t('testimony.hint')}
      />
      <HideNameField control={control} />
      <PhotosField
        control={control}
        name="photos"
        max={1}
        label={t('testimony.photo')}
        hint={t('complaints:fields.photosHint')}
      />
    </Sheet>
  );
}

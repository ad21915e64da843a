import { LIMITS } from '@election-platform/contract/limits';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { Button, FormError, Photo, PhotosField, Sheet, SubmitButton, useConfirm } from '@/components';
import { errorMessage } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { uploadPhotos } from './upload-photos';

const Picked = z.object({ photos: z.array(z.unknown()) });

function PublishedPhoto({ complaintId, url, number }) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  const removal = useAction('removeComplaintPhoto');

  async function remove() {
    const question = { title: t('photos.removeTitle'), action: t('photos.removeForGood'), danger: true };
    if (await confirm(question)) removal.mutate({ complaintId, mediaId: url.split('/').pop() });
  }

  return (
    <>
      <View className="flex-row items-center justify-between gap-3 rounded-2xl bg-card p-2">
        <Photo small url={url} size={64} label={t('common:photos.attached', { number })} />
        <Button
          small
          variant="quiet"
          icon="trash-2"
          label={t('common:photos.remove', { number })}
          busy={removal.isPending}
          onPress={remove}
        />
      </View>
      <FormError message={removal.error && errorMessage(removal.error)} />
    </>
  );
}

export function PhotosSheet({ complaint: { id: complaintId, photoUrls }, ...sheet }) {
  const { t } = useTranslation('complaints');
  const form = useCallForm(Picked, { defaultValues: { photos: [] } });
  const picked = useWatch({ control: form.control, name: 'photos' });
  const attach = useAction('addComplaintPhotos');
  const room = LIMITS.photosPerItem - photoUrls.length;

  async function publish({ photos }) {
    await attach.mutateAsync({ complaintId, photoUrls: await uploadPhotos(photos) });
    form.reset();
    sheet.onClose();
  }

  const footer = room > 0 && (
    <SubmitButton
      form={form}
      label={t('photos.publish')}
      disabled={picked.length === 0}
      reason={t('photos.pickFirst')}
      onPress={form.submit(publish)}
    />
  );
  return (
    <Sheet {...sheet} title={t('photos.title')} footer={footer}>
      {photoUrls.map((url, index) => (
        <PublishedPhoto key={url} complaintId={complaintId} url={url} number={index + 1} />
      ))}
      {room > 0 && (
        <PhotosField
          control={form.control}
          name="photos"
          max={room}
          label={t('photos.more')}
          hint={t('fields.photosHint')}
        />
      )}
    </Sheet>
  );
}

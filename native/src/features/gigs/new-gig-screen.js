import { GIG_POSTERS, GIG_TASK_LENGTH } from '@election-platform/contract/gigs';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, NumberField, TextField } from '@/components';
import { FormScreen, Loaded, useFreshCall } from '@/features/admin/frames';
import { useCallForm } from '@/lib/form';

function GigForm({ gig, ...screen }) {
  const { t } = useTranslation('gigs');
  const { id: gigId, task = '', area = '', fee = '', currency = '', slots = 1, version } = gig;
  const call = gigId ? 'updateGig' : 'createGig';
  const form = useCallForm(call, {
    defaultValues: { task, area, fee, currency, slots: String(slots), version },
  });
  const { control } = form;
  return (
    <FormScreen
      {...screen}
      form={form}
      call={call}
      params={{ gigId }}
      action={t(gigId ? 'edit.action' : 'post.action')}
      onSaved={gigId ? undefined : ({ id }) => router.replace(`/gigs/${id}`)}
    >
      <TextField control={control} name="task" label={t('post.task')} multiline maxLength={GIG_TASK_LENGTH} />
      <TextField control={control} name="area" label={t('post.area')} maxLength={120} />
      <NumberField control={control} name="fee" label={t('fee')} decimal />
      <TextField
        control={control}
        name="currency"
        label={t('post.currency')}
        hint={t('post.currencyHint')}
        kind="code"
        maxLength={3}
      />
      <NumberField control={control} name="slots" label={t('post.slots')} hint={t('post.slotsHint')} />
      <Callout text={t('payment')} />
    </FormScreen>
  );
}

/** Posts a gig, or with a `gigId` changes one that nobody has applied for yet. */
export function NewGigScreen() {
  const { t } = useTranslation('gigs');
  const { gigId } = useLocalSearchParams();
  const screen = { title: t(gigId ? 'edit.title' : 'post.title'), access: GIG_POSTERS };
  return (
    <Loaded {...screen} isNew={!gigId} query={useFreshCall('getGig', { gigId }, { enabled: Boolean(gigId) })}>
      {(gig) => <GigForm {...screen} gig={gig} />}
    </Loaded>
  );
}

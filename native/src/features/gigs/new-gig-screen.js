import { GIG_POSTERS, GIG_TASK_LENGTH } from '@election-platform/contract/gigs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, NumberField, Screen, SubmitButton, TextField, useConfirmExit } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';

export function NewGigScreen() {
  const { t } = useTranslation('gigs');
  const form = useCallForm('createGig', {
    defaultValues: { task: '', area: '', fee: '', currency: '', slots: '1' },
  });
  const { control, formState } = form;
  const create = useAction('createGig');
  const allowLeaving = useConfirmExit(formState.isDirty);

  async function post(input) {
    const gig = await create.mutateAsync(input);
    allowLeaving();
    router.replace(`/gigs/${gig.id}`);
  }

  const footer = <SubmitButton form={form} label={t('post.action')} onPress={form.submit(post)} />;
  return (
    <Screen title={t('post.title')} access={GIG_POSTERS} footer={footer}>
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
    </Screen>
  );
}

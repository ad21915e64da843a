import { CONTACT_STATUSES } from '@election-platform/contract/voters';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Sheet, SubmitButton, TextField, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';

/** Changes or deletes the `count` entries of a `selection`, which is `{ ownerId, voterIds or matching }`. */
export function BulkSheet({ selection, count, mayDelete, onDone, onClose }) {
  const { t } = useTranslation('voters');
  const confirm = useConfirm();
  const form = useCallForm('updateVoters', {
    toInput: (values) => ({ ...selection, ...values }),
    defaultValues: { contactStatus: null, addTag: '', removeTag: '' },
  });
  const { control } = form;
  const change = useAction('updateVoters', {
    onSuccess({ changed, keptDoNotContact, fullOfTags }) {
      onDone();
      const title = t('bulk.changed', { count: changed });
      const exceptions = [
        keptDoNotContact && t('bulk.kept', { count: keptDoNotContact }),
        fullOfTags && t('bulk.full', { count: fullOfTags }),
      ].filter(Boolean);
      if (exceptions.length) confirm({ notice: true, title, text: exceptions.join('\n') });
      else toast(title);
    },
  });
  const remove = useAction('deleteVoters', {
    onError: showFailure,
    onSuccess({ deleted }) {
      onDone();
      toast(t('bulk.deleted', { count: deleted }));
    },
  });

  async function askToChange(input) {
    const question = {
      title: t('bulk.changeTitle', { count }),
      text: t('bulk.changeText'),
      action: t('bulk.changeAction'),
    };
    if (await confirm(question)) await change.mutateAsync(input);
  }
  async function askToDelete() {
    const question = {
      title: t('bulk.deleteTitle', { count }),
      text: t('deleteText'),
      action: t('bulk.deleteAction'),
    };
    if (await confirm({ danger: true, ...question })) remove.mutate(selection);
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('bulk.apply')}
      disabled={!form.formState.isDirty}
      reason={t('bulk.nothing')}
      onPress={form.submit(askToChange)}
    />
  );
  return (
    <Sheet open onClose={onClose} title={t('count', { count })} footer={footer}>
      <ChoiceField
        clearable
        control={control}
        name="contactStatus"
        label={t('bulk.status')}
        options={CONTACT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      <TextField control={control} name="addTag" label={t('bulk.addTag')} autoCapitalize="none" />
      <TextField control={control} name="removeTag" label={t('bulk.removeTag')} autoCapitalize="none" />
      {mayDelete && (
        <Button
          variant="quiet"
          icon="trash-2"
          label={t('bulk.delete')}
          busy={remove.isPending}
          onPress={askToDelete}
        />
      )}
    </Sheet>
  );
}

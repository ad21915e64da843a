import { CONTACT_STATUSES, VOTER_DETAILS } from '@election-platform/contract/voters';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Sheet, SubmitButton, TextField, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useMayDiscard } from '@/components/use-confirm-exit';
import { AreaField } from '@/features/areas/area-field';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { useSession } from '@/lib/session';
import { dial } from '@/lib/share';

const toInput = ({ tags, ...values }) => ({
  ...values,
  tags: tags.split(/[,،]/).filter((tag) => tag.trim()),
});

/** Edits `voter`, or adds one to its owner's list when it has no id. */
export function VoterSheet({ voter, onClose }) {
  const { t } = useTranslation('voters');
  const { user } = useSession();
  const confirm = useConfirm();
  const {
    id: voterId,
    ownerId,
    name = '',
    serialNo = '',
    contactStatus = 'not_contacted',
    tags = [],
  } = voter;
  const constituencyId = voter.constituencyId ?? user.constituencyId;
  const details = Object.fromEntries(VOTER_DETAILS.map((field) => [field, voter[field] ?? '']));
  const form = useCallForm('addVoter', {
    toInput,
    defaultValues: {
      ownerId,
      name,
      serialNo,
      constituencyId,
      ...details,
      contactStatus,
      tags: tags.join(', '),
    },
  });
  const { control } = form;
  const save = useAction(voterId ? 'updateVoter' : 'addVoter', { onSuccess: onClose });
  const remove = useAction('deleteVoter', {
    onSuccess: onClose,
    onError: showFailure,
  });

  const { isDirty, dirtyFields } = form.formState;
  // A teammate may have changed this entry meanwhile, so only what was edited here is sent.
  const edited = (input) => Object.fromEntries(Object.entries(input).filter(([field]) => dirtyFields[field]));
  const mayDiscard = useMayDiscard();
  const close = async () => (!isDirty || (await mayDiscard())) && onClose();

  async function askToDelete() {
    if (
      await confirm({
        danger: true,
        title: t('deleteTitle', { name }),
        text: t('deleteText'),
        action: t('delete'),
      })
    )
      remove.mutate({ voterId });
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('save')}
      onPress={form.submit((input) =>
        save.mutateAsync(voterId ? { ...edited(input), voterId, version: voter.version } : input),
      )}
    />
  );
  return (
    <Sheet open onClose={close} title={t(voterId ? 'edit' : 'add')} footer={footer}>
      {voter.phone && contactStatus !== 'do_not_contact' ? (
        <Button
          small
          variant="secondary"
          icon="phone"
          label={t('call', { phone: voter.phone })}
          onPress={() => dial(voter.phone)}
        />
      ) : null}
      <TextField control={control} name="name" label={t('name')} />
      <ChoiceField
        control={control}
        name="contactStatus"
        label={t('contactStatus')}
        options={CONTACT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      <TextField control={control} name="tags" label={t('tags')} hint={t('tagsHint')} autoCapitalize="none" />
      <TextField control={control} name="serialNo" label={t('serialNo')} />
      <AreaField
        control={control}
        name="constituencyId"
        label={t('constituency')}
        known={voter.constituencyName ? [{ id: constituencyId, name: voter.constituencyName }] : []}
      />
      {VOTER_DETAILS.map((field) => (
        <TextField
          key={field}
          control={control}
          name={field}
          label={t(`optional.${field}`)}
          kind={field === 'phone' ? 'phone' : undefined}
        />
      ))}
      {voterId && <Button variant="quiet" icon="trash-2" label={t('deleteEntry')} onPress={askToDelete} />}
    </Sheet>
  );
}

import { LONGEST_TEXT } from '@election-platform/contract/inbox';
import { ACTIONS_NEEDING_TEXT } from '@election-platform/contract/inbox-rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, PhotosField, Sheet, SubmitButton, Text, TextField, toast } from '@/components';
import { useDraft } from '@/lib/drafts';
import { useCallForm } from '@/lib/form';
import { sendOrQueue } from '@/lib/outbox';
import { AssigneeField } from './assignee-field';
import { Consequences } from './consequences';
import { OriginalField } from './original-field';
import { SavedReplies } from './saved-replies';

function callFor(office, items) {
  const [{ id: complaintId }] = items;
  if (!office.isCandidate) return ['draftInboxAction', { complaintId, profileId: office.profileId }];
  if (items.length === 1) return ['respondToPetition', { complaintId }];
  return ['respondToPetitions', { complaintIds: items.map(({ id }) => id) }];
}

function ActionForm({ action, items, skipped, office, draft, typed, onClose, onSent }) {
  const { t } = useTranslation('inbox');
  const [call, target] = callFor(office, items);
  const { text = '', assignedMemberId = null, duplicateOfId = null } = draft ?? {};
  const form = useCallForm(call, {
    defaultValues: {
      text,
      assignedMemberId,
      duplicateOfId,
      passedTo: draft?.passedTo ?? '',
      reference: draft?.reference ?? '',
      photos: [],
      ...typed.draft,
    },
    toInput: (values) => ({ ...values, ...target, action, draftId: draft?.id }),
  });
  const { control, subscribe } = form;
  const { save } = typed;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { text, photos, passedTo, reference } }) =>
          save({ text, photos, passedTo, reference }),
      }),
    [subscribe, save],
  );

  const effects = new Set(items.map((item) => item.effects?.[action] ?? action));
  const effect = effects.size === 1 ? [...effects][0] : action;
  const takesPhotos = call === 'respondToPetition' && ['respond', 'resolve'].includes(action);
  const about = items.length === 1 ? items[0].title : t('form.several', { count: items.length });

  const send = form.submit(async (input, { photos }) => {
    const label = `${t(`actions.${action}.label`)}: ${about}`;
    const outcome = await sendOrQueue(call, input, {
      photos: takesPhotos ? photos : [],
      label,
      draft: typed,
    }).catch((error) => {
      // Part of a selection has changed, so sending the form again would repeat that part.
      if (error.code !== 'some_items_refused') throw error;
      return { partly: error };
    });
    await typed.clear();
    onClose();
    onSent?.(outcome.partly);
    if (outcome.queued) toast(t('form.queued'), 'attention');
    else if (!outcome.partly)
      toast(t(office.isCandidate ? `actions.${outcome.reply?.effect ?? effect}.done` : 'form.drafted'));
  });

  const footer = (
    <>
      <SubmitButton
        form={form}
        label={office.isCandidate ? t(`actions.${effect}.send`) : t('form.saveDraft')}
        variant={action === 'reject' && office.isCandidate ? 'danger' : 'primary'}
        onPress={send}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {t(office.isCandidate ? 'form.public' : 'form.private', { name: office.name })}
      </Text>
    </>
  );
  return (
    <Sheet open title={t(`actions.${action}.label`)} onClose={onClose} footer={footer}>
      <Consequences action={action} items={items} />
      {skipped > 0 && <Callout tone="attention" text={t('form.skipped', { count: skipped })} />}
      {action === 'assign' && (
        <AssigneeField
          control={control}
          office={office}
          label={t('form.member')}
          known={{ id: assignedMemberId, name: draft?.memberName }}
        />
      )}
      {action === 'duplicate' && (
        <OriginalField control={control} office={office} items={items} title={draft?.duplicateTitle} />
      )}
      {action === 'pass' && (
        <>
          <TextField
            control={control}
            name="passedTo"
            maxLength={120}
            label={t('form.passedTo')}
            hint={t('form.passedToHint')}
          />
          <TextField control={control} name="reference" maxLength={60} label={t('form.reference')} />
        </>
      )}
      <TextField
        control={control}
        name="text"
        multiline
        maxLength={LONGEST_TEXT}
        label={t(ACTIONS_NEEDING_TEXT.includes(action) ? `actions.${action}.text` : 'form.note')}
      />
      <SavedReplies control={control} profileId={office.profileId} />
      {takesPhotos && <PhotosField control={control} name="photos" label={t('form.photos')} />}
    </Sheet>
  );
}

/** One action on `items`. An aide's becomes a draft. What was typed is kept when the sheet closes. */
export function ActionSheet(props) {
  const { action, items, draft } = props;
  const typed = useDraft(`inbox-${action}-${draft?.id ?? (items.length === 1 ? items[0].id : 'selection')}`);
  return typed.ready && <ActionForm {...props} typed={typed} />;
}

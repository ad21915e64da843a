import { LONGEST_TEXT } from '@election-platform/contract/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Section,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { formatAge } from '@/lib/format';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { useAction } from '@/lib/query';

/** A private note, or with `title` a drafted action. */
export function NoteCard({ note, title, children }) {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const remove = useAction('deleteInboxNote', { onError: showFailure });
  const kind = title ? 'draft' : 'note';

  async function askToDelete() {
    if (
      await confirm({ title: t(`${kind}.deleteTitle`), text: note.text, action: t('delete'), danger: true })
    )
      remove.mutate({ noteId: note.id });
  }

  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          {title && <Text variant="label">{title}</Text>}
          {note.text ? <Text>{note.text}</Text> : null}
          <Text variant="caption" tone="muted">
            {[note.authorName ?? t('outbox:pending'), formatAge(note.createdAt)].join(' · ')}
          </Text>
        </View>
        {note.canDelete && (
          <IconButton
            icon="trash-2"
            tone="muted"
            className="-me-2 -mt-2"
            label={t(`${kind}.delete`)}
            onPress={askToDelete}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

export function OfficeNotes({ item: { id: complaintId, office, notes } }) {
  const { t } = useTranslation('inbox');
  const [open, setOpen] = useState(false);
  const unsent = useOutbox({ call: 'addInboxNote', complaintId, state: 'pending' });
  const form = useCallForm('addInboxNote', {
    defaultValues: { text: '' },
    toInput: ({ text }) => ({ text, complaintId, profileId: office.profileId }),
  });
  const save = form.submit(async (input) => {
    await sendOrQueue('addInboxNote', input);
    form.reset();
    setOpen(false);
  });
  const shown = [
    ...notes,
    ...unsent.map(({ id, input, createdAt }) => ({ id, text: input.text, createdAt })),
  ];
  const hint = t('note.private', { name: office.name });

  return (
    <>
      {shown.length > 0 && (
        <Section title={t('note.title')}>
          {shown.map((note) => (
            <NoteCard key={note.id} note={note} />
          ))}
        </Section>
      )}
      <Button small variant="quiet" icon="lock" label={t('note.add')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('note.add')}
        footer={<SubmitButton form={form} label={t('note.save')} onPress={save} />}
      >
        <TextField
          control={form.control}
          name="text"
          multiline
          maxLength={LONGEST_TEXT}
          label={t('note.text')}
          hint={hint}
        />
      </Sheet>
    </>
  );
}

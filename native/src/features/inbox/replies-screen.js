import { LONGEST_TEXT } from '@election-platform/contract/inbox';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  PagedList,
  Screen,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { useSavedReplies } from './saved-replies';

const BLANK = { title: '', text: '' };

function ReplyCard({ reply, onEdit }) {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const remove = useAction('deleteSavedReply', { onError: showFailure });

  async function askToDelete() {
    if (
      await confirm({ title: t('replies.deleteTitle'), text: reply.title, action: t('delete'), danger: true })
    )
      remove.mutate({ replyId: reply.id });
  }

  return (
    <Card>
      <View className="-my-2 -me-2 flex-row items-center">
        <Text variant="strong" className="flex-1">
          {reply.title}
        </Text>
        <IconButton
          icon="edit-2"
          tone="muted"
          label={t('replies.editNamed', { title: reply.title })}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-2"
          tone="muted"
          label={t('replies.deleteNamed', { title: reply.title })}
          onPress={askToDelete}
        />
      </View>
      <Text tone="muted">{reply.text}</Text>
    </Card>
  );
}

export function RepliesScreen() {
  const { t } = useTranslation('inbox');
  const { profileId } = useLocalSearchParams();
  const replies = useSavedReplies(profileId);
  const [open, setOpen] = useState(false);
  const [edited, setEdited] = useState(BLANK);
  const call = edited.id ? 'editSavedReply' : 'saveReply';
  const form = useCallForm(call, {
    defaultValues: BLANK,
    toInput: (values) => ({ ...values, profileId, replyId: edited.id, version: edited.version }),
  });
  const saveReply = useAction(call);

  // Opening the same one again keeps what was typed.
  function edit(reply) {
    if (reply !== edited) form.reset({ title: reply.title, text: reply.text });
    setEdited(reply);
    setOpen(true);
  }
  const save = form.submit(async (input) => {
    await saveReply.mutateAsync(input);
    setOpen(false);
    setEdited(BLANK);
    form.reset(BLANK);
  });

  return (
    <Screen
      title={t('replies.title')}
      access="user"
      scroll={false}
      footer={replies.data && <Button icon="plus" label={t('replies.add')} onPress={() => edit(BLANK)} />}
    >
      <PagedList
        query={replies}
        empty={{ icon: 'bookmark', title: t('replies.empty'), text: t('replies.emptyText') }}
        renderItem={({ item }) => <ReplyCard reply={item} onEdit={() => edit(item)} />}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={edited.title || t('replies.add')}
        footer={<SubmitButton form={form} label={t('replies.save')} onPress={save} />}
      >
        <TextField control={form.control} name="title" maxLength={40} label={t('replies.name')} />
        <TextField
          control={form.control}
          name="text"
          multiline
          maxLength={LONGEST_TEXT}
          label={t('replies.text')}
        />
      </Sheet>
    </Screen>
  );
}

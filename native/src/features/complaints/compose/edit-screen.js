import { useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  Empty,
  goBack,
  QueryState,
  Screen,
  SubmitButton,
  toast,
  useConfirmExit,
} from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { PlaceFields, ProblemFields } from './fields';

function Editor({ complaint }) {
  const { id, title, body, category, place, lat, lng, version, viewer } = complaint;
  const { t } = useTranslation('complaints');
  const form = useCallForm('editComplaint', {
    defaultValues: { complaintId: id, title, body, category, place: place ?? '', lat, lng, version },
  });
  const edit = useAction('editComplaint');
  const allowLeaving = useConfirmExit(useFormState({ control: form.control }).isDirty);

  async function save(input) {
    await edit.mutateAsync(input);
    allowLeaving();
    toast(t('edit.saved'));
    goBack();
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('edit.save')}
      disabled={!viewer.canEdit}
      reason={t('edit.frozen')}
      onPress={form.submit(save)}
    />
  );
  return (
    <Screen title={t('edit.title')} footer={footer}>
      <Callout text={t('edit.until')} />
      <ProblemFields control={form.control} />
      <PlaceFields
        control={form.control}
        area={{ id: complaint.constituencyId, name: complaint.constituencyName }}
      />
    </Screen>
  );
}

export function EditScreen() {
  const { t } = useTranslation('complaints');
  const query = useCall('getComplaint', { complaintId: useLocalSearchParams().id });
  if (query.data?.viewer.isAuthor) return <Editor complaint={query.data} />;
  return (
    <Screen title={t('edit.title')} access="user">
      <QueryState query={query}>
        {({ id }) => (
          <Empty
            icon="lock"
            title={t('edit.notYours')}
            action={{ label: t('edit.open'), href: `/complaints/${id}` }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

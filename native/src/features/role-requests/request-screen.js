import { REQUESTED_ROLES } from '@election-platform/contract/role-requests';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  ChoiceField,
  Done,
  Screen,
  Section,
  SubmitButton,
  TextField,
  useConfirm,
  useConfirmExit,
} from '@/components';
import { AreaField } from '@/features/areas/area-field';
import { api, errorMessage } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { ProofsField } from './proofs-field';
import { RequestRow, ROLE_ICONS } from './request-row';

async function upload(proofs, t) {
  const urls = [];
  for (const { id, file } of proofs) {
    try {
      urls.push((await api.uploadMedia({ id, purpose: 'proof', file })).url);
    } catch (error) {
      const problem = error.fields?.file ?? errorMessage(error);
      if (!error.temporary) error.fields = { file: t('requests.proofRefused', { name: file.name, problem }) };
      throw error;
    }
  }
  return urls;
}

function EarlierRequests() {
  const { t } = useTranslation('accounts');
  const requests = useCall('listMyRoleRequests', { limit: 5 }).data?.items;
  if (!requests?.length) return null;
  return (
    <Section title={t('requests.yours')}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </Section>
  );
}

export function RoleRequestScreen() {
  const { t } = useTranslation('accounts');
  const { profileId, profileName } = useLocalSearchParams();
  const form = useCallForm('requestRole', {
    defaultValues: { role: profileId ? 'candidate' : '', orgName: '', constituencyId: '', proofs: [] },
    toInput: (values) => ({ ...values, profileId }),
    fieldFor: { file: 'proofs', docUrls: 'proofs' },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const request = useAction('requestRole');
  useConfirmExit(form.formState.isDirty && !request.data);
  const confirm = useConfirm();
  const submit = form.submit(async (input, { proofs }) => {
    if (!proofs.length && !(await confirm(t('requests.unproven', { returnObjects: true })))) return;
    await request.mutateAsync({ ...input, docUrls: await upload(proofs, t) });
  });

  if (request.data) {
    return (
      <Screen title={t('requests.title')} access="user">
        <Done title={t('requests.sent')} text={t('requests.sentText')}>
          <Button label={t('common:notFound.action')} href="/" />
        </Done>
      </Screen>
    );
  }
  const options = REQUESTED_ROLES.map((value) => ({
    value,
    icon: ROLE_ICONS[value],
    label: t(`common:roles.${value}`),
    hint: t(`requests.powers.${value}`),
  }));
  const footer = <SubmitButton form={form} label={t('requests.action')} onPress={submit} />;
  return (
    <Screen title={t('requests.title')} access="user" footer={footer}>
      <EarlierRequests />
      {profileId ? (
        <Callout title={t('requests.claiming', { name: profileName })} text={t('requests.claimingText')} />
      ) : (
        <ChoiceField
          control={control}
          name="role"
          layout="list"
          label={t('requests.role')}
          options={options}
        />
      )}
      <TextField
        control={control}
        name="orgName"
        label={t(role === 'candidate' ? 'requests.party' : 'requests.organisation')}
      />
      {role === 'candidate' && (
        <AreaField allowNone control={control} name="constituencyId" label={t('requests.seat')} />
      )}
      <ProofsField control={control} name="proofs" hint={t('requests.proofsHint')} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Button, FormError, goBack, Section, SwitchField, toast, useConfirm } from '@/components';
import { AreaField } from '@/features/areas/area-field';
import { errorMessage } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';

export function Decision({ request }) {
  const { t } = useTranslation('accounts');
  const confirm = useConfirm();
  const { id: requestId, constituencyId, constituencyName, userName } = request;
  const form = useCallForm('approveRoleRequest', {
    defaultValues: { requestId, constituencyId, holdsOffice: false },
  });

  function onSuccess({ status }) {
    toast(t(`review.done.${status}`, { name: userName }));
    goBack();
  }
  const approve = useAction('approveRoleRequest', { onSuccess });
  const reject = useAction('rejectRoleRequest', { onSuccess });

  // A role can be switched off again, but a claimed profile cannot be given back.
  const submit = form.submit(async (input) => {
    const question = {
      title: t('review.approveTitle'),
      text: t('review.approveClaimText', { name: userName, profile: request.profileName }),
      action: t('review.approveAction'),
    };
    if (!request.profileId || (await confirm(question))) await approve.mutateAsync(input);
  });

  async function askToReject() {
    const question = {
      title: t('review.rejectTitle'),
      text: t('review.rejectText', { name: userName }),
      action: t('review.rejectAction'),
    };
    const reason = await confirm({ ...question, danger: true, reason: { label: t('reason') } });
    if (reason) reject.mutate({ requestId, reason });
  }

  return (
    <Section title={t('review.decision')}>
      {request.role === 'candidate' && (
        <>
          <AreaField
            allowNone
            control={form.control}
            name="constituencyId"
            label={t('review.seat')}
            hint={t('review.seatHint')}
            known={[{ id: constituencyId, name: constituencyName }]}
          />
          <SwitchField
            control={form.control}
            name="holdsOffice"
            label={t('review.holdsOffice')}
            hint={t('review.holdsOfficeHint')}
          />
        </>
      )}
      <FormError message={reject.error ? errorMessage(reject.error) : form.formError} />
      <Button icon="check" label={t('review.approve')} busy={form.submitting} onPress={submit} />
      <Button variant="secondary" label={t('review.reject')} busy={reject.isPending} onPress={askToReject} />
    </Section>
  );
}

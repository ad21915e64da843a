import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormError, MenuGroup, Row, toast, useConfirm } from '@/components';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';
import { useIsAdmin } from './frames';

/** Deletes a record, after asking why. Only an administrator sees it. */
export function DeleteButton({ call, params, label, text, leaveTo }) {
  const { t } = useTranslation('admin');
  const isAdmin = useIsAdmin();
  const confirm = useConfirm();
  const removal = useAction(call, {
    onSuccess() {
      toast(t('deleted'));
      router.dismissTo(leaveTo);
    },
  });

  async function ask() {
    const reason = await confirm({
      title: label,
      text,
      action: label,
      danger: true,
      reason: { label: t('deleteReason') },
    });
    if (reason) removal.mutate({ ...params, reason });
  }

  if (!isAdmin) return null;
  return (
    <>
      <FormError message={removal.error && errorMessage(removal.error)} />
      <MenuGroup>
        <Row tone="danger" icon="trash-2" label={label} disabled={removal.isPending} onPress={ask} />
      </MenuGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Row, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';

/** Removes the `count` pending seats below the member `under`, or else in all that the user may see of the team. */
export function RemovePendingRow({ teamId, under, count }) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const remove = useAction('removePendingSeats', {
    onError: showFailure,
    onSuccess: ({ removed }) =>
      toast(removed ? t('removePending.done', { count: removed }) : t('removePending.none')),
  });

  async function ask() {
    const isSure = await confirm({
      title: t('removePending.title'),
      text: t('removePending.text'),
      action: t('removePending.action'),
      danger: true,
    });
    if (isSure) remove.mutate({ teamId, under });
  }

  return (
    <Row
      icon="user-minus"
      tone="danger"
      label={t(under ? 'removePending.labelUnder' : 'removePending.label')}
      hint={t('settings.renew.hint', { count })}
      onPress={ask}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';

export const leaveForOwnComplaints = () => router.dismissTo('/complaints?scope=mine');

/** What an author can remove for good. Each asks first. */
export function TakeBack({ complaint: { id: complaintId, lat, place, viewer } }) {
  const { t } = useTranslation('complaints', { keyPrefix: 'takeBack' });
  const confirm = useConfirm();
  const unlocating = useAction('removeComplaintLocation');
  const deleting = useAction('deleteComplaint');
  const ending = viewer.canDelete ? 'deleted' : 'disowned';

  const askThen = (name, remove) => async () => {
    const question = { title: t(`${name}.title`), text: t(`${name}.text`), action: t(`${name}.action`) };
    if (await confirm({ ...question, icon: 'trash-2', danger: true }))
      await remove().then(() => toast(t(`${name}.done`)), showFailure);
  };
  const locationRow = (part, icon) => (
    <Row
      icon={icon}
      label={t(`${part}.label`)}
      onPress={askThen(part, () => unlocating.mutateAsync({ complaintId, part }))}
    />
  );
  async function end() {
    await deleting.mutateAsync({ complaintId, only: ending });
    if (ending === 'deleted') leaveForOwnComplaints();
  }

  return (
    <MenuGroup title={t('title')}>
      {lat !== null && locationRow('position', 'map-pin')}
      {place !== null && locationRow('place', 'map')}
      <Row
        icon={viewer.canDelete ? 'trash-2' : 'user-x'}
        tone="danger"
        label={t(`${ending}.label`)}
        hint={t(`${ending}.hint`)}
        onPress={askThen(ending, end)}
      />
    </MenuGroup>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Toggle, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';
import { PhotosSheet } from './photos-sheet';
import { StatementSheet, useIsQueued } from './statement-sheet';

function NameSwitch({ complaint: { id, hideName, authorName } }) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  const naming = useAction('hideComplaintName', { onError: showFailure });

  async function change(hide) {
    const question = {
      title: t('tools.revealTitle'),
      text: t('tools.revealText', { name: authorName }),
      action: t('tools.reveal'),
      icon: 'eye',
    };
    if (hide || (await confirm(question))) naming.mutate({ complaintId: id, hideName: hide });
  }

  return (
    <Toggle
      icon="eye-off"
      label={t('fields.hideName')}
      hint={t('fields.hideNameHint')}
      value={hideName}
      onChange={change}
    />
  );
}

export function AuthorTools({ complaint }) {
  const { t } = useTranslation('complaints');
  const [opened, setOpened] = useState(null);
  const { id, viewer } = complaint;
  const resolving = useIsQueued('resolve', id);
  const sheet = (name) => ({ open: opened === name, onClose: () => setOpened(null) });
  return (
    <>
      <MenuGroup title={t('tools.title')}>
        {viewer.canEdit && (
          <Row
            icon="edit-2"
            label={t('tools.edit')}
            hint={t('tools.editHint')}
            href={`/complaints/${id}/edit`}
          />
        )}
        {viewer.canUpdate && (
          <Row icon="edit-3" label={t('statement.update.title')} onPress={() => setOpened('update')} />
        )}
        <Row icon="image" label={t('photos.title')} onPress={() => setOpened('photos')} />
        {viewer.canUpdate && !resolving && (
          <Row
            icon="check-circle"
            label={t('statement.resolve.title')}
            onPress={() => setOpened('resolve')}
          />
        )}
        <NameSwitch complaint={complaint} />
      </MenuGroup>
      <StatementSheet action="update" complaintId={id} {...sheet('update')} />
      <StatementSheet action="resolve" complaintId={id} {...sheet('resolve')} />
      <PhotosSheet complaint={complaint} {...sheet('photos')} />
    </>
  );
}

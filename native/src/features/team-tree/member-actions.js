import { permissionsOffered } from '@election-platform/contract/teams';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuGroup,
  Row,
  Section,
  Sheet,
  SubmitButton,
  TextField,
  toast,
  Toggle,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useClose } from '@/components/use-close';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { useSession } from '@/lib/session';
import { MemberSheet } from '@/features/teams/member-picker';
import { RemovePendingRow } from '@/features/teams/remove-pending-row';

const refOf = ({ teamId, id }) => ({ teamId, memberId: id });

export function Permissions({ member }) {
  const { t } = useTranslation('teams');
  const update = useAction('updateMember', { onError: showFailure });
  const { user } = useSession();
  const shown = { ...member, ...(update.isPending && update.variables) };
  return (
    <Section title={t('permissions.title')}>
      {permissionsOffered(user).map((name) => (
        <Toggle
          key={name}
          label={t(`permissions.${name}`)}
          hint={t(`permissions.${name}Hint`)}
          value={shown[name]}
          onChange={(value) => update.mutate({ ...refOf(member), [name]: value })}
        />
      ))}
    </Section>
  );
}

function DetailsSheet({ member, onClose }) {
  const { t } = useTranslation('teams');
  const update = useAction('updateMember', { onSuccess: onClose });
  const { name, areaName, phone, email, version } = member;
  const isPending = member.status === 'pending';
  const contact = isPending && { phone: phone ?? '', email: email ?? '' };
  const form = useCallForm('updateMember', {
    defaultValues: { ...refOf(member), name, areaName, version, ...contact },
  });
  const footer = (
    <SubmitButton
      form={form}
      label={t('member.save')}

      onPress={form.submit((input) => update.mutateAsync(input))}
    />
  );
  return (
    <Sheet open title={t('member.edit')} onClose={onClose} footer={footer}>
      <TextField control={form.control} name="name" label={t('add.name')} maxLength={100} />
      <TextField control={form.control} name="areaName" label={t('add.area')} maxLength={100} />
      {isPending && (
        <>
          <TextField
            control={form.control}
            name="phone"
            kind="phone"
            label={t('add.phone')}
            autoComplete="off"
          />
          <TextField
            control={form.control}
            name="email"
            kind="email"
            label={t('add.email')}
            hint={t('member.contactHint')}
            autoComplete="off"
          />
        </>
      )}
    </Sheet>
  );
}

export function MemberActions({ member }) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const [sheet, setSheet] = useState(null);
  const { teamId, id, name, can, chain, branchCount, pendingCount, isMe } = member;
  const close = () => setSheet(null);
  const move = useAction('updateMember', {
    onError: showFailure,
    onSuccess: () => toast(t('member.moved', { name })),
  });
  const remove = useAction('removeMember', { onError: showFailure, onSuccess: useClose() });

  async function askToRemove() {
    const heirs = { lead: chain[0].name, heir: chain.find(({ joined }) => joined).name };
    const text = t(branchCount ? 'member.removeLeadText' : 'member.removeText', heirs);
    if (
      await confirm({
        title: t('member.removeTitle', { name }),
        text,
        action: t('member.removeAction'),
        danger: true,
      })
    )
      remove.mutate(refOf(member));
  }

  return (
    <>
      <MenuGroup title={t('member.place')}>
        <Row icon="user-plus" label={t('member.addUnder')} href={`/teams/${teamId}/add?under=${id}`} />
        {can.edit && <Row icon="edit-2" label={t('member.edit')} onPress={() => setSheet('details')} />}
        {can.move && (
          <Row
            icon="corner-down-right"
            label={t('member.move')}
            hint={branchCount > 0 && t('member.moveHint', { count: branchCount })}
            onPress={() => setSheet('lead')}
          />
        )}
        {pendingCount > 0 && <RemovePendingRow teamId={teamId} under={id} count={pendingCount} />}
        {can.remove && !isMe && (
          <Row icon="user-x" tone="danger" label={t('member.remove')} onPress={askToRemove} />
        )}
      </MenuGroup>
      {sheet === 'details' && <DetailsSheet member={member} onClose={close} />}
      <MemberSheet
        open={sheet === 'lead'}
        onClose={close}
        title={t('member.newLead', { name })}
        teamId={teamId}
        outsideOf={id}
        selected={member.parentMemberId}
        noneLabel={t('add.underOwner', { name: chain.at(-1).name })}
        onPick={(lead) => move.mutate({ ...refOf(member), parentMemberId: lead?.id ?? null })}
      />
    </>
  );
}

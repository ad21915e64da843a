import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  Done,
  goBack,
  QueryState,
  Screen,
  SubmitButton,
  TextField,
  useConfirmExit,
} from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { InvitationCard } from './invitation-card';
import { MemberPicker } from './member-picker';

function AddForm({ team, start, onAdded }) {
  const { t } = useTranslation('teams');
  const [lead, setLead] = useState(start.lead);
  const add = useAction('addMember');
  const form = useCallForm('addMember', {
    defaultValues: {
      name: '',
      by: start.by,
      contact: '',
      parentMemberId: lead?.id ?? null,
      areaName: start.areaName,
    },
    toInput: ({ by, contact, parentMemberId, ...rest }) => ({
      ...rest,
      teamId: team.id,
      [by]: contact,
      parentMemberId: parentMemberId ?? undefined,
    }),
    fieldFor: { phone: 'contact', email: 'contact' },
  });
  const { control } = form;
  const [by, name, contact] = useWatch({ control, name: ['by', 'name', 'contact'] });
  useConfirmExit(Boolean(name || contact));

  function pickLead(member) {
    setLead(member);
    if (member && !form.getValues('areaName')) form.setValue('areaName', member.areaName);
  }

  const submit = form.submit(async (input) =>
    onAdded(await add.mutateAsync(input), { by, lead, areaName: input.areaName }),
  );
  const footer = <SubmitButton form={form} label={t('add.action')} onPress={submit} />;
  return (
    <Screen title={t('add.title')} subtitle={team.name} footer={footer}>
      <TextField
        control={control}
        name="name"
        label={t('add.name')}
        maxLength={100}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ChoiceField
        control={control}
        name="by"
        label={t('add.by')}
        options={['phone', 'email'].map((value) => ({ value, label: t(`add.ways.${value}`) }))}
      />
      <TextField
        control={control}
        name="contact"
        kind={by}
        label={t(`add.${by}`)}
        hint={t('add.contactHint')}
        autoComplete="off"
      />
      <MemberPicker
        control={control}
        name="parentMemberId"
        teamId={team.id}
        label={t('add.lead')}
        hint={t('add.leadHint')}
        noneLabel={
          team.role === 'manager' ? t('add.underOwner', { name: team.ownerName }) : t('add.underYou')
        }
        known={start.lead ? [start.lead] : []}
        onPick={pickLead}
      />
      <TextField
        control={control}
        name="areaName"
        label={t('add.area')}
        hint={t('add.areaHint')}
        maxLength={100}
      />
    </Screen>
  );
}

function Adding({ team, lead }) {
  const { t } = useTranslation('teams');
  // The next person is usually added the same way, under the same lead.
  const [start, setStart] = useState({ by: 'phone', lead, areaName: lead?.areaName ?? team.areaName ?? '' });
  const [seat, setSeat] = useState(null);
  function added(invited, choices) {
    setStart(choices);
    setSeat(invited);
  }
  if (!seat) return <AddForm team={team} start={start} onAdded={added} />;
  return (
    <Screen title={t('add.title')} subtitle={team.name}>
      <Done title={t('add.done', { name: seat.name })} text={t('add.doneText')}>
        <InvitationCard seat={seat} teamName={team.name} />
        <Button variant="secondary" icon="user-plus" label={t('add.another')} onPress={() => setSeat(null)} />
        <Button variant="quiet" label={t('common:done')} onPress={goBack} />
      </Done>
    </Screen>
  );
}

export function AddMemberScreen() {
  const { t } = useTranslation('teams');
  const { teamId, under } = useLocalSearchParams();
  const team = useCall('getTeam', { teamId });
  const lead = useCall('getMember', { teamId, memberId: under }, { enabled: Boolean(under) });
  if (team.data && (lead.data || !under)) return <Adding team={team.data} lead={lead.data} />;
  return (
    <Screen title={t('add.title')} access="user">
      <QueryState query={team.data ? lead : team} />
    </Screen>
  );
}

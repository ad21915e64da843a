import { AUDIENCES } from '@election-platform/contract/tasks';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Empty,
  Field,
  goBack,
  PickerBox,
  Screen,
  SubmitButton,
  toast,
  useField,
  useConfirmExit,
} from '@/components';
import { AreaSheet } from '@/features/teams/area-sheet';
import { MemberPicker } from '@/features/teams/member-picker';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { deviceTimeZone, TaskFields } from './task-fields';

function MembersAreaField({ control, teamId, hint }) {
  const { t } = useTranslation('tasks');
  const { value, onChange, error } = useField({ control, name: 'areaName' });
  const [open, setOpen] = useState(false);
  return (
    <Field label={t('assign.area')} hint={hint} error={error}>
      <PickerBox
        label={t('assign.area')}
        text={value}
        placeholder={t('teams:areas.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <AreaSheet
        teamId={teamId}
        of="members"
        open={open}
        onClose={() => setOpen(false)}
        selected={value}
        onPick={onChange}
      />
    </Field>
  );
}

function Audience({ control, teamId, memberId, isManager }) {
  const { t } = useTranslation('tasks');
  const audience = useWatch({ control, name: 'audience' });
  const member = useCall('getMember', { teamId, memberId }, { enabled: Boolean(memberId) }).data;
  const picker = { control, teamId, known: member ? [member] : [] };
  const options = Object.keys(AUDIENCES).map((value) => ({ value, label: t(`assign.audiences.${value}`) }));
  return (
    <>
      <ChoiceField
        control={control}
        name="audience"
        label={t('assign.audience')}
        hint={audience === 'everyone' && t(isManager ? 'assign.teamHint' : 'assign.everyoneHint')}
        options={options}
      />
      {audience === 'members' && (
        <MemberPicker {...picker} multiple name="assigneeIds" label={t('assign.members')} />
      )}
      {audience === 'branch' && (
        <MemberPicker {...picker} name="branchOf" label={t('assign.branch')} hint={t('assign.branchHint')} />
      )}
      {audience === 'area' && (
        <MembersAreaField
          control={control}
          teamId={teamId}
          hint={t(isManager ? 'assign.teamAreaHint' : 'assign.areaHint')}
        />
      )}
    </>
  );
}

export function AssignScreen() {
  const { t } = useTranslation('tasks');
  const { teamId, memberId, stationId = null, stationName } = useLocalSearchParams();
  const team = useCall('getTeam', { teamId }).data;
  const assign = useAction('assignTasks');
  const audience = {
    audience: 'members',
    assigneeIds: memberId ? [memberId] : [],
    branchOf: memberId ?? null,
    areaName: '',
  };
  const form = useCallForm('assignTasks', {
    defaultValues: { title: '', instructions: '', due: '', area: '', stationId, ...audience },
    toInput: (values) => ({ ...values, teamId, timeZone: deviceTimeZone() }),
  });
  const allowLeaving = useConfirmExit(form.formState.isDirty);
  const submit = form.submit(async (input) => {
    const { count } = await assign.mutateAsync(input);
    toast(t('assign.done', { count }));
    allowLeaving();
    goBack();
  });
  const footer = <SubmitButton form={form} label={t('assign.action')} onPress={submit} />;
  if (team?.memberCount === 0) {
    const action = { label: t('teams:add.title'), href: `/teams/${teamId}/add` };
    return (
      <Screen title={t('assign.title')} subtitle={team.name}>
        <Empty icon="users" title={t('teams:empty')} text={t('assign.nobody')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen access="user" title={t('assign.title')} subtitle={team?.name} footer={footer}>
      <Audience
        control={form.control}
        teamId={teamId}
        memberId={memberId}
        isManager={team?.role === 'manager'}
      />
      <TaskFields
        control={form.control}
        teamId={teamId}
        station={{ id: stationId, name: stationName }}
        areaHint={t('fields.areaHint')}
      />
    </Screen>
  );
}

import { ALERT_LENGTH } from '@election-platform/contract/alerts';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Empty,
  MenuGroup,
  QueryState,
  Row,
  Screen,
  SubmitButton,
  TextField,
  toast,
  useConfirm,
  useConfirmExit,
} from '@/components';
import { ElectionPicker } from '@/features/admin/election-picker';
import { AreaField } from '@/features/areas/area-field';
import { MemberPicker } from '@/features/teams/member-picker';
import { alertLanguages, AlertTranslations } from '@/features/translations/alert-translations';
import { useCallForm } from '@/lib/form';
import { formatNumber } from '@/lib/format';
import { currentLanguage } from '@/lib/i18n';
import { useAction, useCall } from '@/lib/query';
import { AudiencePreview } from './audience-preview';

const ANY_AREA = 'any';
const ELECTION = 'election';
const ICONS = { constituency: 'map-pin', team: 'users' };

function targetOf(targets, { choice, areaIds, electionId, branches }) {
  if (choice === ELECTION) return electionId ? { targetKind: 'election', targetId: electionId } : undefined;
  if (choice === ANY_AREA && areaIds.length > 1)
    return { targetKind: 'constituencies', targetIds: areaIds.join() };
  if (choice === ANY_AREA) return areaIds[0] && { targetKind: 'constituency', targetId: areaIds[0] };
  if (branches?.[choice]) return { targetKind: 'subtree', targetId: branches[choice] };
  const chosen = targets.find(({ targetId }) => targetId === choice);
  return chosen && { targetKind: chosen.targetKind, targetId: choice };
}

function blockerOf(audience) {
  if (audience?.leftToday === 0) return 'usedUp';
  if (audience?.audienceSize === 0) return 'nobody';
  return audience ? null : 'noAudience';
}

function ComposerForm({ targets, anyConstituency }) {
  const { t } = useTranslation('alerts');
  const confirm = useConfirm();
  const options = [
    ...targets.map(({ targetKind, targetId, name }) => ({
      value: targetId,
      label: name,
      hint: t(`compose.${targetKind}`),
      icon: ICONS[targetKind],
    })),
    ...(anyConstituency
      ? [
          { value: ANY_AREA, label: t('compose.anyArea'), hint: t('official'), icon: 'shield' },
          { value: ELECTION, label: t('compose.wholeElection'), hint: t('official'), icon: 'globe' },
        ]
      : []),
  ];
  const { teamId } = useLocalSearchParams();
  const preset = options.length === 1 ? options[0] : options.find(({ value }) => value === teamId);
  const form = useCallForm('sendAlert', {
    defaultValues: {
      choice: preset?.value ?? null,
      areaIds: [],
      electionId: null,
      branches: {},
      text: '',
      language: currentLanguage(),
      alsoIn: [],
      translations: {},
    },
    toInput: (values) => ({
      text: values.text,
      ...targetOf(targets, values),
      ...(preview.data?.official && alertLanguages(values)),
    }),
    fieldFor: { targetKind: 'choice', targetId: 'choice', targetIds: 'areaIds' },
  });
  const { control } = form;
  const values = useWatch({ control });
  const target = targetOf(targets, values);
  const preview = useCall('previewAlert', target, { enabled: Boolean(target), persist: false });
  const send = useAction('sendAlert');
  const allowLeaving = useConfirmExit(Boolean(values.text));
  const blocker = blockerOf(preview.data);
  const isTeam = targets.some(
    ({ targetKind, targetId }) => targetKind === 'team' && targetId === values.choice,
  );

  async function confirmAndSend(input) {
    const count = preview.data.audienceSize;
    const title = t('compose.confirm', { count, number: formatNumber(count) });
    if (!(await confirm({ title, text: t('compose.final'), action: t('compose.sendNow'), icon: 'send' })))
      return;
    const { id } = await send.mutateAsync(input);
    allowLeaving();
    toast(t('compose.sent'));
    router.replace(`/alerts/${id}`);
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('compose.send')}
      icon="send"

      disabled={Boolean(blocker)}
      reason={blocker && t(`compose.${blocker}`)}
      onPress={form.submit(confirmAndSend)}
    />
  );

  return (
    <Screen title={t('compose.title')} access="user" footer={footer}>
      <ChoiceField
        control={control}
        name="choice"
        label={t('compose.audience')}
        layout="list"
        options={options}
      />
      {values.choice === ANY_AREA && (
        <AreaField multiple control={control} name="areaIds" label={t('compose.area')} />
      )}
      {values.choice === ELECTION && (
        <ElectionPicker
          label={t('compose.election')}
          value={values.electionId}
          onChange={(id) => form.setValue('electionId', id)}
        />
      )}
      {isTeam && (
        <MemberPicker
          key={values.choice}
          control={control}
          name={`branches.${values.choice}`}
          teamId={values.choice}
          label={t('compose.branch')}
          hint={t('compose.branchHint')}
          noneLabel={t('compose.wholeBranch')}
        />
      )}
      {target && <AudiencePreview query={preview} />}
      <TextField
        control={control}
        name="text"
        label={t('compose.message')}
        multiline
        maxLength={ALERT_LENGTH}
      />
      {preview.data?.official && <AlertTranslations control={control} />}
      <MenuGroup>
        <Row icon="clock" label={t('sent.title')} href="/alerts/sent" />
      </MenuGroup>
    </Screen>
  );
}

export function AlertComposer() {
  const { t } = useTranslation('alerts');
  const query = useCall('listAlertTargets');
  if (query.data?.anyConstituency || query.data?.targets.length) return <ComposerForm {...query.data} />;
  return (
    <Screen title={t('compose.title')} access="user">
      <QueryState query={query}>
        {() => <Empty icon="volume-2" title={t('compose.none.title')} text={t('compose.none.text')} />}
      </QueryState>
    </Screen>
  );
}

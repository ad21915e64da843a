import { DELETION_EFFECTS } from '@election-platform/contract/accounts';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  MenuGroup,
  PasswordField,
  Row,
  Screen,
  SubmitButton,
  toast,
  useConfirm,
} from '@/components';
import { leaveAccount } from '@/features/accounts/sign-out';
import { api } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { forgetOutbox } from '@/lib/outbox';
import { useCall } from '@/lib/query';
import { expectingSessionEnd, useSession } from '@/lib/session';

const ICONS = {
  details: 'user-x',
  complaints: 'flag',
  supports: 'thumbs-up',
  surveys: 'clipboard',
  ownSurveys: 'pie-chart',
  gigs: 'briefcase',
  team: 'users',
  record: 'award',
};
const DESTROYS_WORK = ['ownSurveys', 'gigs', 'team'];

/** Every effect shows until the server has said which cannot concern this person. */
function useDeletionEffects() {
  const owned = useCall('previewDeletion', {}, { persist: false, gcTime: 0 }).data;
  const concerns = owned && {
    ownSurveys: owned.surveys,
    gigs: owned.gigs,
    team: owned.teams || owned.hasVoters,
    record: owned.hasProfile,
  };
  return DELETION_EFFECTS.filter((key) => concerns?.[key] ?? true);
}

export function DeleteScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const confirm = useConfirm();
  const effects = useDeletionEffects();
  const form = useCallForm('deleteMe', { defaultValues: { password: '' } });
  const submit = form.submit(async (input) => {
    if (
      !(await confirm({
        title: t('delete.sure'),
        text: t('delete.final'),
        action: t('delete.confirm'),
        danger: true,
      }))
    )
      return;
    await expectingSessionEnd(() => api.deleteMe(input).then(leaveAccount));
    await forgetOutbox(user.id);
    toast(t('delete.done'));
  });

  const footer = <SubmitButton form={form} variant="danger" label={t('delete.action')} onPress={submit} />;
  return (
    <Screen title={t('delete.title')} access="user" footer={footer}>
      <Callout tone="danger" text={t('delete.final')} />
      <MenuGroup title={t('delete.effects')}>
        {effects.map((key) => (
          <Row
            key={key}
            icon={ICONS[key]}
            tone={DESTROYS_WORK.includes(key) ? 'danger' : undefined}
            label={t(`delete.${key}.title`)}
            hint={t(`delete.${key}.text`)}
          />
        ))}
      </MenuGroup>
      <PasswordField
        control={form.control}
        name="password"
        label={t('yourPassword')}
        hint={t('passwordWhy')}
      />
    </Screen>
  );
}

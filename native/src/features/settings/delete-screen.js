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
import { forgetDrafts } from '@/lib/drafts';
import { useCallForm } from '@/lib/form';
import { forgetOutbox } from '@/lib/outbox';
import { useSession } from '@/lib/session';

const EFFECTS = [
  { key: 'details', icon: 'user-x' },
  { key: 'complaints', icon: 'flag' },
  { key: 'supports', icon: 'thumbs-up' },
  { key: 'surveys', icon: 'clipboard' },
  { key: 'team', icon: 'users', role: 'candidate' },
  { key: 'record', icon: 'award', role: 'candidate' },
];

export function DeleteScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const confirm = useConfirm();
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
    await api.deleteMe(input);
    await leaveAccount();
    await Promise.all([forgetOutbox(user.id), forgetDrafts(user.id)]);
    toast(t('delete.done'));
  });

  const footer = <SubmitButton form={form} variant="danger" label={t('delete.action')} onPress={submit} />;
  return (
    <Screen title={t('delete.title')} access="user" footer={footer}>
      <Callout tone="danger" text={t('delete.final')} />
      <MenuGroup title={t('delete.effects')}>
        {EFFECTS.filter(({ role }) => !role || user?.roles.includes(role)).map(({ key, icon }) => (
          <Row key={key} icon={icon} label={t(`delete.${key}.title`)} hint={t(`delete.${key}.text`)} />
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

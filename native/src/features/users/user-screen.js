import { GRANTED_ROLES } from '@election-platform/contract/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, QueryState, Row, Screen, Text, Toggle, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { SecretCode } from '@/features/accounts/secret-code';
import { ReasonButton } from '@/features/moderation/reason-button';
import { SuspendButton } from '@/features/moderation/suspend-button';
import { formatDay } from '@/lib/format';
import { useAction, useCall } from '@/lib/query';
import { AccountRow } from './account-row';

const OUTCOME = { onError: showFailure };

function Account({ account }) {
  const { t } = useTranslation('accounts');
  const confirm = useConfirm();
  const setRole = useAction('setUserRole', OUTCOME);
  const issueCode = useAction('issueResetCode', OUTCOME);
  const release = useAction('releaseContact', OUTCOME);
  const contacts = ['phone', 'email'].filter((contact) => account[contact]);

  /** Each of these acts is audited, so each asks for a reason. */
  async function act(action, key, input, values) {
    const words = (part) => t(`users.${key}.${part}`, { name: account.name, ...values });
    const reason = await confirm({
      title: words('title'),
      text: words('text'),
      action: words('action'),
      danger: ['remove', 'release'].includes(key),
      reason: { label: t('reason'), hint: t('users.audited') },
    });
    if (reason) action.mutate({ userId: account.id, ...input, reason });
  }

  return (
    <>
      <AccountRow account={account} />
      <Text variant="caption" tone="muted" className="px-1">
        {t('users.joined', { date: formatDay(account.createdAt) })}
      </Text>
      {account.suspension && (
        <Callout tone="danger" title={t('users.suspended')} text={account.suspension.reason}>
          <ReasonButton
            name="lift"
            icon="user-check"
            call="liftSuspension"
            input={{ suspensionId: account.suspension.id }}
          />
        </Callout>
      )}
      <MenuGroup title={t('users.access')}>
        <Row
          icon="life-buoy"
          label={t('users.reset.label')}
          hint={t('users.reset.hint')}
          onPress={() => act(issueCode, 'reset')}
        />
        {contacts.map((contact) => (
          <Row
            key={contact}
            icon="unlock"
            tone="danger"
            label={t('users.release.label', { contact: account[contact] })}
            hint={t(account[`${contact}Confirmed`] ? 'users.release.confirmedHint' : 'users.release.hint')}
            onPress={() => act(release, 'release', { contact }, { contact: account[contact] })}
          />
        ))}
      </MenuGroup>
      {issueCode.data && (
        <SecretCode code={issueCode.data.code} text={t('users.reset.hand', { name: account.name })} />
      )}
      <MenuGroup title={t('users.roles')}>
        {GRANTED_ROLES.map((role) => (
          <Toggle
            key={role}
            label={t(`common:roles.${role}`)}
            value={account.roles.includes(role)}
            onChange={(held) =>
              act(setRole, held ? 'grant' : 'remove', { role, held }, { role: t(`common:roles.${role}`) })
            }
          />
        ))}
      </MenuGroup>
      {!account.suspended && !account.roles.includes('admin') && <SuspendButton userId={account.id} />}
    </>
  );
}

export function UserScreen() {
  const { t } = useTranslation('accounts');
  const { userId } = useLocalSearchParams();
  const query = useCall('getUser', { userId }, { persist: false });
  return (
    <Screen title={t('users.one')} access={['admin']}>
      <QueryState query={query}>{(account) => <Account account={account} />}</QueryState>
    </Screen>
  );
}

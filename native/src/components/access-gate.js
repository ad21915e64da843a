import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '@/lib/session';
import { useSignInHref } from '@/lib/sign-in-gate';
import { Empty } from './states';

export const mayEnter = (access, user) =>
  !access || Boolean(user && (access === 'user' || access.some((role) => user.roles.includes(role))));

/** What stands in for a screen that this person may not open. A tab stays put; any other screen leads to sign-in. */
export function AccessGate({ user, access, stays }) {
  const { t } = useTranslation();
  const href = useSignInHref();
  // After an expiry the root layout is already opening sign-in.
  const expired = useSession((session) => session.expired);
  if (!user && !stays && !expired) return <Redirect href={href} />;
  const askable = user && access.some((role) => role !== 'admin');
  return (
    <View className="p-4">
      {user ? (
        <Empty
          icon="lock"
          title={t('gate.closed')}
          text={t('gate.roles', { roles: access.map((role) => t(`roles.${role}`)).join(', ') })}
          action={askable ? { label: t('gate.ask'), href: '/role-request' } : undefined}
        />
      ) : (
        <Empty
          icon="log-in"
          title={t('gate.signInTitle')}
          text={t('gate.signInText')}
          action={{ label: t('signIn'), href }}
        />
      )}
    </View>
  );
}

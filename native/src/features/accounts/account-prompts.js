import { DAY } from '@election-platform/contract/limits';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout } from '@/components';
import { Notice } from '@/components/one-notice';

function Prompt({ name, href, tone, kind = 'account', children }) {
  const { t } = useTranslation('accounts');
  return (
    <Notice kind={kind}>
      <Callout tone={tone} title={t(`prompts.${name}.title`)} text={t(`prompts.${name}.text`)}>
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button small label={t(`prompts.${name}.action`)} href={href} className="max-w-full" />
          {children}
        </View>
      </Callout>
    </Notice>
  );
}

/** The one thing, if any, that this account's owner must put right. */
export function AccountPrompt({ user }) {
  if (!user.email && !user.phone) return <Prompt name="contact" href="/settings/contacts" tone="danger" />;
  if (user.constituencyRedrawn || user.otherConstituencies.some(({ redrawn }) => redrawn))
    return <Prompt name="redrawn" href="/settings/constituencies" tone="attention" />;
  return null;
}

export function RecoveryOffer({ user }) {
  const { t } = useTranslation('accounts');
  // "Not now" holds until the app next starts, or for a day.
  const [putOffAt, setPutOffAt] = useState(null);
  useFocusEffect(useCallback(() => setPutOffAt((at) => (Date.now() - at < DAY ? at : null)), []));
  if (user.hasRecoveryCode || putOffAt) return null;
  return (
    <Prompt name="recovery" href="/settings/recovery" kind="advice">
      <Button small variant="quiet" label={t('prompts.later')} onPress={() => setPutOffAt(Date.now())} />
    </Prompt>
  );
}

import { DAY } from '@election-platform/contract/limits';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout } from '@/components';

function promptFor(user, putOff) {
  if (user.suspended) return { key: 'suspended', href: '/moderation', tone: 'danger' };
  if (!user.email && !user.phone) return { key: 'contact', href: '/settings/contacts', tone: 'danger' };
  if (user.constituencyRedrawn || user.otherConstituencies.some(({ redrawn }) => redrawn))
    return { key: 'redrawn', href: '/settings/constituencies', tone: 'attention' };
  if (!user.hasRecoveryCode && !putOff) return { key: 'recovery', href: '/settings/recovery' };
  return null;
}

/** The one thing, if any, that this account most needs from its owner. */
export function AccountPrompt({ user }) {
  const { t } = useTranslation('accounts');
  // "Not now" holds until the app next starts, or for a day.
  const [putOffAt, setPutOffAt] = useState(null);
  useFocusEffect(useCallback(() => setPutOffAt((at) => (Date.now() - at < DAY ? at : null)), []));
  const prompt = promptFor(user, putOffAt);
  if (!prompt) return null;
  const { key, href, tone } = prompt;
  return (
    <Callout tone={tone} title={t(`prompts.${key}.title`)} text={t(`prompts.${key}.text`)}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button small label={t(`prompts.${key}.action`)} href={href} className="max-w-full" />
        {key === 'recovery' && (
          <Button small variant="quiet" label={t('prompts.later')} onPress={() => setPutOffAt(Date.now())} />
        )}
      </View>
    </Callout>
  );
}

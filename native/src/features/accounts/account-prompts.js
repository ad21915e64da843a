import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout } from '@/components';
import { setPreferences, usePreferences } from '@/lib/preferences';

function promptFor(user, recoveryPutOffBy) {
  if (user.suspended) return { key: 'suspended', href: '/moderation', tone: 'danger' };
  if (!user.email && !user.phone) return { key: 'contact', href: '/settings/contacts', tone: 'danger' };
  if (user.constituencyRedrawn || user.otherConstituencies.some(({ redrawn }) => redrawn))
    return { key: 'redrawn', href: '/settings/constituencies', tone: 'attention' };
  if (!user.hasRecoveryCode && recoveryPutOffBy !== user.id)
    return { key: 'recovery', href: '/settings/recovery' };
  return null;
}

/** The one thing, if any, that this account most needs from its owner. */
export function AccountPrompt({ user }) {
  const { t } = useTranslation('accounts');
  const prompt = promptFor(
    user,
    usePreferences((preferences) => preferences.recoveryPutOffBy),
  );
  if (!prompt) return null;
  const { key, href, tone } = prompt;
  return (
    <Callout tone={tone} title={t(`prompts.${key}.title`)} text={t(`prompts.${key}.text`)}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button small label={t(`prompts.${key}.action`)} href={href} className="max-w-full" />
        {key === 'recovery' && (
          <Button
            small
            variant="quiet"
            label={t('prompts.later')}
            onPress={() => setPreferences({ recoveryPutOffBy: user.id })}
          />
        )}
      </View>
    </Callout>
  );
}

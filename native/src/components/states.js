import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { errorMessage } from '@/lib/api';
import { useColors } from '@/lib/theme';
import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

export function Loading() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.positive}
      style={{ padding: 32 }}
    />
  );
}

export function Empty({ title, text, icon, tone, action, compact, children }) {
  return (
    <View className={`items-center gap-2 rounded-2xl bg-card px-6 ${compact ? 'py-5' : 'py-10'}`}>
      {icon && <IconDisc name={icon} tone={tone} size={compact ? 40 : 48} />}
      <Text variant={compact ? 'label' : 'strong'} className="text-center">
        {title}
      </Text>
      {text ? (
        <Text tone="muted" className="text-center">
          {text}
        </Text>
      ) : null}
      {action && (
        <Button small className="mt-2 max-w-full" variant={compact ? 'secondary' : 'primary'} {...action} />
      )}
      {children}
    </View>
  );
}

function useRetry(onRetry) {
  const { t } = useTranslation();
  return onRetry && { label: t('retry'), variant: 'secondary', onPress: () => onRetry() };
}

export function Offline({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Empty
      icon="wifi-off"
      tone="attention"
      title={t('offline.title')}
      text={t('offline.text')}
      action={useRetry(onRetry)}
    />
  );
}

const REFUSAL_ICONS = { 403: 'lock', 404: 'compass' };

/** A refusal is an answer, so it offers no second try. */
export function Failed({ error, onRetry }) {
  const { t } = useTranslation();
  const action = useRetry(onRetry);
  const icon = REFUSAL_ICONS[error?.status];
  const text = errorMessage(error);
  if (icon) return <Empty icon={icon} title={t('failed.refused')} text={text} />;
  return <Empty icon="alert-circle" tone="danger" title={t('failed.title')} text={text} action={action} />;
}

export function Done({ title, text, queued, children }) {
  return (
    <View className="gap-3 py-10">
      <View role="status" className="items-center gap-3 px-4 pb-4">
        <IconDisc name={queued ? 'clock' : 'check'} tone={queued ? 'attention' : 'accent'} size={64} />
        <Text variant="title" level={2} className="text-center">
          {title}
        </Text>
        {text ? (
          <Text tone="muted" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

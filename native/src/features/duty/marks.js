import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StatusBadge, Tappable, Text } from '@/components';

const LOOKS = {
  waiting: { tone: 'attention', icon: 'clock' },
  received: { tone: 'positive', icon: 'check' },
  questioned: { tone: 'danger', icon: 'help-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

export function SentBadge({ status }) {
  const { t } = useTranslation('polling');
  return <StatusBadge {...LOOKS[status]} label={t(`duty.status.${status}`)} />;
}

export function RehearsalMark({ onLeave }) {
  const { t } = useTranslation('polling');
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-accent px-3">
      <Icon name="repeat" size={15} tone="onAccent" />
      <Text variant="label" tone="onAccent" className="flex-1 py-1.5">
        {t('rehearsal.mark')}
      </Text>
      {onLeave && (
        <Tappable onPress={onLeave} className="min-h-11 min-w-11 justify-center">
          <Text variant="label" tone="onAccent" className="underline">
            {t('rehearsal.leave')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

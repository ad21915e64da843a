import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Card, Icon, IconDisc, Text } from '@/components';
import { useActions } from '@/features/menu/modules';
import { ChooserSheet } from './chooser-sheet';

const useOpen = create(() => false);
export const openChooser = () => useOpen.setState(true, true);
const close = () => useOpen.setState(false, true);

export function Chooser() {
  const { t } = useTranslation('home');
  const open = useOpen();
  const actions = useActions();
  if (!open) return null;
  return (
    <ChooserSheet open onClose={close} title={t('chooser.title')}>
      <View className="gap-2">
        {actions.map(({ key, icon, href, tone }) => (
          <Card
            key={key}
            padded={false}
            href={href}
            onPress={close}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <IconDisc name={icon} tone={tone ?? 'accent'} />
            <View className="flex-1">
              <Text variant="strong" tone={tone}>
                {t(`chooser.${key}.title`)}
              </Text>
              <Text variant="caption" tone="muted">
                {t(`chooser.${key}.hint`)}
              </Text>
            </View>
            <Icon name="chevron-right" tone="faint" />
          </Card>
        ))}
      </View>
    </ChooserSheet>
  );
}

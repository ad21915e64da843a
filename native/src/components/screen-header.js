import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { IconButton } from './button';
import { Logo } from './logo';
import { Text } from './text';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({ title, subtitle, back, onBack = goBack, actions }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <View className={`min-h-[52px] flex-row items-center pr-2 ${back ? 'gap-1 pl-1' : 'gap-2.5 pl-4'}`}>
      {back && <IconButton icon="arrow-left" label={t('back')} onPress={() => onBack()} />}
      {!back && !wide && <Logo size={30} />}
      <View className="flex-1 py-1">
        <Text variant="title" level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

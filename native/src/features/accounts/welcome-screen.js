import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Logo, Tappable, Text, useWindowTitle } from '@/components';
import { LanguageLine } from '@/features/languages/language-picker';
import { setPreferences } from '@/lib/preferences';
import { useIsCramped } from '@/lib/theme';

const BENEFITS = { vote: 'calendar', petition: 'flag', results: 'bar-chart-2' };

export function WelcomeScreen() {
  const { t } = useTranslation('accounts');
  const { top, bottom } = useSafeAreaInsets();
  const cramped = useIsCramped();
  useWindowTitle(t('common:appName'));
  return (
    <View role="main" className="flex-1 bg-brand" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow items-center">
        <View className="max-h-[760px] w-full max-w-[440px] grow gap-6 px-6 pb-3 pt-6">
          <LanguageLine />
          <View className="grow items-center justify-center gap-3">
            {!cramped && <Logo size={96} />}
            <Text variant="display" tone="onBrand" level={1} className="text-center">
              {t('common:appName')}
            </Text>
            <View className="mt-4 gap-4 self-stretch">
              {Object.entries(BENEFITS).map(([key, icon]) => (
                <View key={key} className="flex-row items-center gap-3">
                  <View className="rounded-full bg-brand-deep p-2.5">
                    <Icon name={icon} tone="accent" />
                  </View>
                  <Text tone="onBrand" className="flex-1">
                    {t(`welcome.${key}`)}
                  </Text>
                </View>
              ))}
            </View>
          </View>
          <View className="gap-2">
            <Button variant="accent" label={t('register.title')} href="/register" />
            <Button variant="outlined" label={t('common:signIn')} href="/sign-in" />
            <Tappable className="min-h-11 justify-center" onPress={() => setPreferences({ welcomed: true })}>
              <Text variant="label" tone="onBrand" className="text-center">
                {t('welcome.browse')}
              </Text>
            </Tappable>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

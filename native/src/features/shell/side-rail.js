import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, CountBadge, Icon, Logo, Tappable, Text } from '@/components';
import { useModules } from '@/features/menu/modules';
import { openChooser } from './chooser';
import { useTabs } from './tabs';

function RailLink({ icon, label, href, count, current }) {
  return (
    <Tappable
      href={href}
      aria-current={current ? 'page' : undefined}
      className={`min-h-11 flex-row items-center gap-3 rounded-xl px-3 ${current ? 'bg-positive-fill' : ''}`}
    >
      <Icon name={icon} tone={current ? 'positive' : 'muted'} />
      <Text variant="label" tone={current ? 'positive' : 'ink'} className="flex-1">
        {label}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
}

export function SideRail() {
  const { t } = useTranslation('home');
  const { top, left, right, bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  const tabs = useTabs();
  const groups = useModules().filter(({ key }) => key !== 'learn');
  const [current] = [...tabs, ...groups.flatMap(({ entries }) => entries)]
    .filter(({ href }) => `${pathname}/`.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length);
  const link = ({ key, ...entry }, label) => (
    <RailLink key={key} {...entry} label={label} current={current?.key === key} />
  );

  return (
    <View
      role="navigation"
      className="w-64 border-e border-line bg-card"
      style={{ paddingTop: top, paddingStart: Math.max(left, right), paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="px-3 pb-4">
        <View className="min-h-[52px] flex-row items-center gap-2.5 px-1">
          <Logo size={30} />
          <Text variant="heading" className="shrink">
            {t('common:appName')}
          </Text>
        </View>
        <Button icon="plus" label={t('tabs.act')} onPress={openChooser} className="mb-3 mt-2" />
        {tabs.map((tab) => link(tab, t(`tabs.${tab.key}`)))}
        {groups.map(({ key, entries }) => (
          <View key={key}>
            <Text variant="overline" tone="muted" className="px-3 pb-1 pt-4">
              {t(`groups.${key}`)}
            </Text>
            {entries.map((entry) => link(entry, t(`modules.${entry.key}`)))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

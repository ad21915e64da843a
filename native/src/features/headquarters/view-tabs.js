import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components';
import { useIsWide } from '@/lib/theme';

const ICONS = {
  board: 'grid',
  totals: 'bar-chart-2',
  differences: 'columns',
  answers: 'check-square',
  prepare: 'sliders',
};

/** On a phone each label sits under its icon, so that all five are in sight. */
export function ViewTabs({ value, onChange }) {
  const { t } = useTranslation('polling');
  const wide = useIsWide();
  const layout = wide ? 'flex-row gap-2 px-4' : 'grow gap-0.5 px-0.5';
  return (
    <View role="tablist" aria-label={t('title')} className="flex-row flex-wrap">
      {Object.entries(ICONS).map(([view, icon]) => {
        const selected = view === value;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={view}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(view)}
            className={`min-h-11 min-w-11 items-center justify-center rounded-xl border py-1 ${layout} ${selected ? 'border-brand-edge bg-brand' : 'border-transparent'}`}
          >
            <Icon name={icon} size={17} tone={tone} />
            <Text variant={wide ? 'label' : 'tag'} tone={tone}>
              {t(`views.${view}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

import { ScrollView, View } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export const toggled = (list, value) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

export function Chip({ label, selected, icon, role, ...props }) {
  const tone = selected ? 'accent' : 'ink';
  const state = role ? { role, 'aria-checked': Boolean(selected) } : {};
  return (
    <Tappable className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1" {...state} {...props}>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1.5 ${selected ? 'border-brand-edge bg-brand' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** What a picker holds, as chips that a tap removes. `removeLabel(name)` words that for a screen reader. */
export function ChosenChips({ ids, nameOf, removeLabel, onChange }) {
  return (
    <ChipRow>
      {ids.map((id) => (
        <Chip
          key={id}
          selected
          icon="x"
          label={nameOf(id)}
          aria-label={removeLabel(nameOf(id))}
          onPress={() => onChange(toggled(ids, id))}
        />
      ))}
    </ChipRow>
  );
}

/** Chips that wrap, or with `scroll` keep to one line on a phone. */
export function ChipRow({ scroll, ...props }) {
  // A mouse cannot drag a row sideways.
  const wide = useIsWide();
  if (wide || !scroll) return <View className="flex-row flex-wrap gap-x-2" {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="px-4"
    >
      <View className="flex-row gap-x-2" {...props} />
    </ScrollView>
  );
}

export function ChipGroup({ label, options, value, onChange, multiple, scroll }) {
  const chosen = multiple ? (value ?? []) : [value];
  return (
    <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          selected={chosen.includes(option.value)}
          onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap rounded-2xl bg-card p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full grow justify-center rounded-xl border px-1.5 py-1 ${selected ? 'border-brand-edge bg-brand' : 'border-transparent'}`}
          >
            <Text variant="label" tone={selected ? 'accent' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

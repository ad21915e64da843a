import { View } from 'react-native';
import { ChipGroup, toggled } from '../chips';
import { Icon } from '../icon';
import { MenuGroup, Row } from '../rows';
import { Field, useField } from './field';

const MARKS = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] };

export function ChoiceRow({ role = 'radio', checked, ...props }) {
  const mark = <Icon name={MARKS[role][Number(checked)]} size={22} tone={checked ? 'positive' : 'faint'} />;
  return <Row role={role} aria-checked={checked} right={mark} {...props} />;
}

function ChoiceList({ label, options, value, onChange, multiple }) {
  const chosen = multiple ? (value ?? []) : [value];
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      <MenuGroup>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            icon={option.icon}
            label={option.label}
            hint={option.hint}
            checked={chosen.includes(option.value)}
            onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
          />
        ))}
      </MenuGroup>
    </View>
  );
}

export function ChoiceField({ control, name, label, hint, layout = 'chips', clearable, ...props }) {
  const { value, onChange, error } = useField({ control, name });
  const Choices = layout === 'list' ? ChoiceList : ChipGroup;
  return (
    <Field label={label} hint={hint} error={error}>
      <Choices
        label={label}
        value={value}
        onChange={(next) => onChange(clearable && next === value ? null : next)}
        {...props}
      />
    </Field>
  );
}

import { View } from 'react-native';
import { Card } from '../card';
import { Row } from '../rows';
import { ChoiceRow } from './choice-field';
import { Field, useField } from './field';

/** The whole row is the switch, which makes one large target with one label. */
export function Toggle({ value, onChange, ...props }) {
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-positive' : 'items-start bg-faint'}`}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
  return (
    <Card padded={false}>
      <Row
        role="switch"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        right={track}
        {...props}
      />
    </Card>
  );
}

export function SwitchField({ control, name, ...props }) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field error={error}>
      <Toggle value={value} onChange={onChange} {...props} />
    </Field>
  );
}

export function CheckboxField({ control, name, ...props }) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field error={error}>
      <Card padded={false}>
        <ChoiceRow role="checkbox" checked={Boolean(value)} onPress={() => onChange(!value)} {...props} />
      </Card>
    </Field>
  );
}
